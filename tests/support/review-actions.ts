import { screen, waitFor } from '@testing-library/react-native';

import { createDraftFixture } from '@/dev/backend/chapter-fixture';
import { listRecords } from '@/tests/support/records';
import { renderApp } from '@/tests/support/render-app';
import { fillField, pressButton, pressControl } from '@/tests/support/screen-actions';

/** Launches the lecturer's app on the chapter's review sheet, and returns its services. */
export async function openReview({ lecturer, supervisionId, chapterId }, options = {}) {
  const url = `/supervisions/${supervisionId}/chapters/${chapterId}/review`;
  const services = await renderApp({ user: lecturer, url, ...options });

  await screen.findByText('Send review');
  return services;
}

/** Opens the review of a new draft and types one note. Returns the draft's fixture. */
export async function startReview() {
  const draft = await createDraftFixture();
  await openReview(draft);
  await fillField('New note', 'Cite a source.');
  return draft;
}

/** Presses Send, after choosing each of `choices`: a decision, then a deadline. */
export async function pressSendReview(...choices) {
  for (const choice of choices) {
    await pressControl('radio', choice);
  }
  await pressButton('Send review');
}

export async function sendReview(...choices) {
  await pressSendReview(...choices);
  await screen.findByText(/^Your review was sent to/);
  await waitFor(() => expect(screen.queryByText('Send review')).not.toBeOnTheScreen());
}

/** Oldest first. */
export async function listChapterNotes({ chapterId }) {
  const notes = await listRecords('notes', { chapterId });
  return notes.sort((left, right) => left.createdAt - right.createdAt);
}
