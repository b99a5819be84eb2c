import { screen } from '@testing-library/react-native';

import { createChapterFixture } from '@/dev/backend/chapter-fixture';
import { pickFile } from '@/tests/support/chapter-screens';
import { listRecords } from '@/tests/support/records';
import { renderApp } from '@/tests/support/render-app';
import { pressButton, pressControl } from '@/tests/support/screen-actions';
import { createRandomFile } from '@/tests/support/upload-fixture';

const BYTES_PER_MB = 1024 * 1024;

async function uploadToFirstChapter(sizeBytes) {
  const fixture = await createChapterFixture();
  const services = await renderApp({ user: fixture.student });

  await pressControl('tab', 'Chapters');
  await pressButton('Research Method');
  await pickFile(services, createRandomFile(sizeBytes, 'Bab 1.pdf'));

  return fixture;
}

it('shows an 8 MB PDF as version 1 and the chapter as in progress', async () => {
  await uploadToFirstChapter(8 * BYTES_PER_MB);

  expect(await screen.findByText(/^Version 1 · 8 MB/, {}, { timeout: 60_000 })).toBeOnTheScreen();
  expect(await screen.findByText('In progress')).toBeOnTheScreen();
});

it('rejects a 30 MB file with the size message', async () => {
  const { chapterId } = await uploadToFirstChapter(30 * BYTES_PER_MB);

  expect(await screen.findByText(/over the 25 MB limit/)).toBeOnTheScreen();
  expect(await listRecords('drafts', { chapterId })).toEqual([]);
});
