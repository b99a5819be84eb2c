import { screen } from '@testing-library/react-native';

import { createChapter, requestRevision, uploadDraft } from '@/dev/backend/chapter-fixture';
import {
  createLecturer,
  createSupervisionFixture,
  linkStudent,
} from '@/dev/backend/supervision-fixture';
import { DAY_MS } from '@/domain/time';
import { getCollection } from '@/functions/src/database/collections';
import { getRecord } from '@/tests/support/records';
import { renderApp } from '@/tests/support/render-app';
import { fillField, pressButton, pressControl } from '@/tests/support/screen-actions';
import { setSupervisionStatus } from '@/tests/support/supervision-status';

it('filters students by words of the name and title', async () => {
  const lecturer = await createLecturer();
  await linkStudent(lecturer, 'Ayu Lestari');
  await linkStudent(lecturer, 'André Pratama', { thesisTitle: 'Queue prediction' });
  await renderApp({ user: lecturer });

  await fillField('Search name, number or title', ' QUEUE  andre');

  expect(await screen.findByText('André Pratama')).toBeOnTheScreen();
  expect(screen.queryByText('Ayu Lestari')).not.toBeOnTheScreen();
});

it('lists only inactive and overdue students under Needs attention', async () => {
  const lecturer = await createLecturer();
  await linkStudent(lecturer, 'Ayu Lestari');
  await linkStudent(lecturer, 'Bagas Pratama', { now: Date.now() - 19 * DAY_MS });
  const chapter = await createChapter(await linkStudent(lecturer, 'Nur Halimah'));
  await requestRevision(chapter, { now: Date.now() - 5 * DAY_MS });
  await renderApp({ user: lecturer });

  await pressButton('2 need attention');

  expect(await screen.findByText('Quiet for 19 days')).toBeOnTheScreen();
  expect(screen.getByText('1 revision overdue')).toBeOnTheScreen();
  expect(screen.queryByText('Ayu Lestari')).not.toBeOnTheScreen();
});

it('moves an ended supervision to Finished and out of the counts', async () => {
  const draft = await uploadDraft(await createChapter(await createSupervisionFixture()));
  await renderApp({ user: draft.lecturer });
  await screen.findByText('1 to review');

  await setSupervisionStatus(draft, 'completed');
  await pressControl('tab', 'Finished 1');

  expect(await screen.findByRole('button', { name: '0 drafts to review' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Ayu Lestari' })).toHaveTextContent(/Completed/);
});

it('mounts a bounded number of cards for 250 students', async () => {
  const { lecturer, supervisionId } = await createSupervisionFixture();
  const supervision = await getRecord('supervisions', supervisionId);
  const collection = getCollection('supervisions');
  const batch = collection.firestore.batch();
  for (let index = 1; index < 250; index += 1) {
    const id = `${supervisionId}-${index}`;
    batch.set(collection.doc(id), { ...supervision, id });
  }
  await batch.commit();

  await renderApp({ user: lecturer });

  await screen.findByText('Active 250');
  expect((await screen.findAllByText('Ayu Lestari')).length).toBeLessThan(25);
});
