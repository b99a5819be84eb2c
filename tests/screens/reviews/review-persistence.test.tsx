import { screen } from '@testing-library/react-native';
import { disableNetwork } from 'firebase/firestore';

import { createDraftFixture, uploadDraft } from '@/dev/backend/chapter-fixture';
import { renderChapter } from '@/tests/support/chapter-screens';
import { listUnsentKeys } from '@/tests/support/device-storage';
import { listRecords } from '@/tests/support/records';
import { killApp, renderApp } from '@/tests/support/render-app';
import { dropNextResponse } from '@/tests/support/request-faults';
import {
  listChapterNotes,
  openReview,
  pressSendReview,
  sendReview,
  startReview,
} from '@/tests/support/review-actions';
import { fillField, pressButton, pressControl, setOnline } from '@/tests/support/screen-actions';

async function restartApp(draft) {
  await killApp();
  await openReview(draft);
}

async function sendWithLostResponse(...choices) {
  dropNextResponse(/submitReview/);
  await pressSendReview(...choices);
  await screen.findByText(/^The server didn't answer/);
}

it('restores a half-written review after the app is killed', async () => {
  const draft = await startReview();
  await pressButton('Add note');
  await fillField('New note', 'The third objective rep');
  await fillField('Page number', '4');
  await pressControl('radio', 'Needs revision');

  await restartApp(draft);

  expect(screen.getByText('Cite a source.')).toBeOnTheScreen();
  expect(screen.getByLabelText('New note')).toHaveDisplayValue('The third objective rep');
  expect(screen.getByLabelText('Page number')).toHaveDisplayValue('4');
  expect(screen.getByRole('radio', { name: 'Needs revision' })).toBeChecked();
});

it.each([
  ['sent', () => sendReview('Notes only')],
  ['discarded', () => pressButton('Discard')],
  ['emptied', () => fillField('New note', '')],
])('leaves no unsent work after the review is %s', async (_, finishReview) => {
  const { lecturer } = await startReview();

  await finishReview();

  expect(await listUnsentKeys(lecturer)).toEqual([]);
});

it('makes one review when a lost response is retried after a restart', async () => {
  const draft = await startReview();
  await sendWithLostResponse('Needs revision', '3 days');
  await restartApp(draft);

  await sendReview();

  expect(await listChapterNotes(draft)).toHaveLength(1);
  expect(await listRecords('notifications', { userId: draft.student.uid })).toHaveLength(1);
});

it('sends only the note that was added after a lost response', async () => {
  const draft = await startReview();
  await sendWithLostResponse('Notes only');
  await screen.findByText(/^This review did arrive/);
  await pressButton('Add note');
  await fillField('New note', 'One more.');

  await sendReview();

  expect(await listChapterNotes(draft)).toMatchObject([
    { body: 'Cite a source.' },
    { body: 'One more.' },
  ]);
});

it('refuses a decision that was written for an earlier version, and keeps the text', async () => {
  const draft = await startReview();
  await uploadDraft(draft);
  await restartApp(draft);

  await pressSendReview('Completed');

  await screen.findByText(/the newest version has changed/);
  expect(screen.getByLabelText('New note')).toHaveDisplayValue('Cite a source.');
});

it('sends the same text for the new version after the lecturer continues with it', async () => {
  const draft = await startReview();
  await uploadDraft(draft);
  await pressButton('Continue with version 2');

  await sendReview('Completed');

  expect(await listChapterNotes(draft)).toMatchObject([
    { body: 'Cite a source.', draftVersion: 2 },
  ]);
});

it('offers to continue a half-written review from its chapter', async () => {
  const draft = await startReview();
  await killApp();

  await renderChapter(draft, { user: draft.lecturer });

  expect(await screen.findByRole('button', { name: 'Continue review' })).toBeOnTheScreen();
});

it('explains offline that the cached drafts lack the newest version', async () => {
  const draft = await createDraftFixture();
  await openReview(draft);
  await screen.findByText('Bab 3.pdf');
  await killApp();
  await uploadDraft(draft);
  const services = await renderApp({ user: draft.lecturer, url: '/reviews' });
  await screen.findByText('Research Method · v2');
  await setOnline(services, false);
  await disableNetwork(services.firebase.firestore);

  await pressButton('Start review');

  expect(await screen.findByText(/^The file from .* hasn't loaded/)).toBeOnTheScreen();
});
