import { screen } from '@testing-library/react-native';

import { createChapter, createChapterFixture } from '@/dev/backend/chapter-fixture';
import { createStudent, createSupervisionFixture } from '@/dev/backend/supervision-fixture';
import { runCommandAs } from '@/dev/backend/test-user';
import { LOCALE_KEY } from '@/lib/storage/storage-keys';
import { saveValue } from '@/lib/storage/versioned-storage';
import { waitUntilSheetCloses } from '@/tests/support/chapter-screens';
import { listRecords } from '@/tests/support/records';
import { renderApp } from '@/tests/support/render-app';
import { dropNextResponse } from '@/tests/support/request-faults';
import { doublePressButton, fillField, pressButton } from '@/tests/support/screen-actions';

async function listChapterTitles(supervisionId) {
  const chapters = await listRecords('chapters', { supervisionId });
  return chapters.sort((left, right) => left.order - right.order).map(({ title }) => title);
}

it('shows the title of a new chapter as typed', async () => {
  const title = '<b>R&D</b> {{name}} $t(common.save) a/b';
  const { student } = await createSupervisionFixture();
  await renderApp({ user: student, url: '/chapters' });

  await pressButton('Add chapter');
  await fillField('Chapter title', title);
  await pressButton('Save');

  expect(await screen.findByText(title)).toBeOnTheScreen();
});

it("adds the standard five chapters in the student's language", async () => {
  const student = await createStudent({ locale: 'id' });
  const { supervisionId } = await createSupervisionFixture({ student });
  await saveValue(LOCALE_KEY, 'id');
  await renderApp({ user: student, url: '/chapters' });

  await pressButton('Gunakan lima bab standar');

  await screen.findByText('0 dari 5 selesai');
  expect(await listChapterTitles(supervisionId)).toEqual([
    'Pendahuluan',
    'Tinjauan Pustaka',
    'Metode Penelitian',
    'Hasil dan Pembahasan',
    'Penutup',
  ]);
});

it('creates one chapter when a save is retried after its response was lost', async () => {
  const { student, supervisionId } = await createSupervisionFixture();
  await renderApp({ user: student, url: `/supervisions/${supervisionId}/chapters/new` });
  await fillField('Chapter title', 'Introduction');
  dropNextResponse(/createChapters/);
  await pressButton('Save');
  await screen.findByText(/The server didn't answer/);

  await pressButton('Save');

  await waitUntilSheetCloses('New chapter');
  expect(await listChapterTitles(supervisionId)).toEqual(['Introduction']);
});

it('explains the limit of 50 chapters', async () => {
  const { student, supervisionId } = await createSupervisionFixture();
  const chapterTitles = Array.from({ length: 50 }, (_, index) => `Section ${index + 1}`);
  await runCommandAs(student, 'createChapters', { supervisionId, chapterTitles });
  await renderApp({ user: student, url: '/chapters' });
  await screen.findByText('0 of 50 completed');

  await pressButton('New chapter');

  expect(await screen.findByText(/up to 50 chapters/)).toBeOnTheScreen();
});

it('saves the order that the move buttons set', async () => {
  const fixture = await createChapterFixture();
  await createChapter(fixture, { title: 'Introduction' });
  await renderApp({ user: fixture.student, url: '/chapters' });

  await pressButton('Reorder chapters');
  await pressButton('Move Introduction up');
  await pressButton('Save order');

  await waitUntilSheetCloses('Reorder chapters');
  expect(await listChapterTitles(fixture.supervisionId)).toEqual([
    'Introduction',
    'Research Method',
  ]);
});

it('offers the lecturer no way to add a chapter', async () => {
  const { lecturer, supervisionId } = await createChapterFixture();

  await renderApp({ user: lecturer, url: `/supervisions/${supervisionId}/chapters` });

  await screen.findByText('Research Method');
  expect(screen.queryByRole('button', { name: 'New chapter' })).not.toBeOnTheScreen();
});

it('opens a chapter once on a double tap', async () => {
  const { student } = await createChapterFixture();
  await renderApp({ user: student, url: '/chapters' });

  await doublePressButton('Research Method');

  expect(await screen.findAllByText('Drafts', { includeHiddenElements: true })).toHaveLength(1);
});
