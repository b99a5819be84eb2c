import { screen } from '@testing-library/react-native';

import { createChapter, createDraftFixture, uploadDraft } from '@/dev/backend/chapter-fixture';
import { DAY_MS } from '@/domain/time';
import { renderApp } from '@/tests/support/render-app';
import { sendReview } from '@/tests/support/review-actions';
import { pressButton } from '@/tests/support/screen-actions';

/** Conclusion has waited longer than Research Method. */
async function openQueueOfTwo() {
  const draft = await createDraftFixture();
  const conclusion = await createChapter(draft, { title: 'Conclusion' });
  await uploadDraft(conclusion, { now: Date.now() - 9 * DAY_MS });

  await renderApp({ user: draft.lecturer, url: '/reviews' });
}

it('counts the waiting drafts on the tab', async () => {
  await openQueueOfTwo();

  expect(await screen.findByRole('tab', { name: 'Reviews, 2 new' })).toBeOnTheScreen();
});

it('offers the next draft after the longest-waiting one is reviewed', async () => {
  await openQueueOfTwo();
  await pressButton('Start review');
  await screen.findByText('Review Conclusion · v1');
  await sendReview('Completed');

  await pressButton('Start review');

  expect(await screen.findByText('Review Research Method · v1')).toBeOnTheScreen();
});

it('returns to an empty queue after the last review', async () => {
  const { lecturer } = await createDraftFixture();
  await renderApp({ user: lecturer, url: '/reviews' });
  await pressButton('Start review');

  await sendReview('Completed');

  expect(await screen.findByText('All caught up')).toBeOnTheScreen();
});

it('is unavailable to a student', async () => {
  const { student } = await createDraftFixture();

  await renderApp({ user: student, url: '/reviews' });

  expect(await screen.findByText('This is no longer available')).toBeOnTheScreen();
});
