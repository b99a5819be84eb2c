import { screen } from '@testing-library/react-native';

import {
  addNote,
  createDraftFixture,
  submitReview,
  uploadDraft,
} from '@/dev/backend/chapter-fixture';
import { runCommandAs } from '@/dev/backend/test-user';
import { renderDraft } from '@/tests/support/chapter-screens';
import { listUnsentKeys } from '@/tests/support/device-storage';
import { listRecords } from '@/tests/support/records';
import { killApp } from '@/tests/support/render-app';
import { dropNextResponse } from '@/tests/support/request-faults';
import { fillField, pressButton } from '@/tests/support/screen-actions';
import { setSupervisionStatus } from '@/tests/support/supervision-status';

async function createNoteFixture() {
  const draft = await createDraftFixture();
  return { ...draft, noteId: await addNote(draft, { body: 'Cite a source.' }) };
}

async function openNotes(fixture, user) {
  const services = await renderDraft(fixture, { user });
  await screen.findByText('Cite a source.');
  return services;
}

it('follows a note from to fix through pending review to resolved', async () => {
  const fixture = await createNoteFixture();
  await openNotes(fixture, fixture.student);
  await screen.findByText('To fix');
  const secondDraft = await uploadDraft(fixture);
  await screen.findByText('Pending review');

  await submitReview(secondDraft, { resolvedNoteIds: [fixture.noteId] });

  expect(await screen.findByText('Resolved')).toBeOnTheScreen();
});

it('moves a sent reply from the phone into the thread, as typed', async () => {
  const body = '<b>R&D</b> {{name}} $t(common.save) 🙏';
  const fixture = await createNoteFixture();
  await openNotes(fixture, fixture.student);
  await pressButton('Reply');
  await fillField('Your reply', body);

  await pressButton('Send reply');

  await screen.findByText('Reply');
  expect(await screen.findByText(body)).toBeOnTheScreen();
  expect(await listUnsentKeys(fixture.student)).toEqual([]);
});

it('restores a half-typed reply after the app is killed', async () => {
  const fixture = await createNoteFixture();
  await openNotes(fixture, fixture.lecturer);
  await pressButton('Reply');
  await fillField('Your reply', 'Split by dis');
  await killApp();

  await openNotes(fixture, fixture.lecturer);

  expect(await screen.findByLabelText('Your reply')).toHaveDisplayValue('Split by dis');
});

it('creates one reply when a lost response is retried after a restart', async () => {
  const fixture = await createNoteFixture();
  await openNotes(fixture, fixture.student);
  await pressButton('Reply');
  await fillField('Your reply', 'By district?');
  dropNextResponse(/replyToNote/);
  await pressButton('Send reply');
  await screen.findByText(/^The server didn't answer/);
  await killApp();
  await openNotes(fixture, fixture.student);

  await pressButton('Send reply');

  await screen.findByText('Reply');
  expect(await listRecords('notes', { parentNoteId: fixture.noteId })).toHaveLength(1);
});

it('keeps the replies of a note that its author deletes after a confirmation', async () => {
  const fixture = await createNoteFixture();
  await runCommandAs(fixture.student, 'replyToNote', { noteId: fixture.noteId, body: 'Which?' });
  const { confirmationDialog } = await openNotes(fixture, fixture.lecturer);

  await pressButton('Delete note');

  await screen.findByText('This note was deleted.');
  expect(confirmationDialog.requestConfirmation).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Which?')).toBeOnTheScreen();
});

it("offers no deletion of the other member's note", async () => {
  const fixture = await createNoteFixture();

  await openNotes(fixture, fixture.student);

  expect(screen.queryByLabelText('Delete note')).not.toBeOnTheScreen();
});

it('offers no reply or deletion in an archived supervision', async () => {
  const fixture = await createNoteFixture();
  await setSupervisionStatus(fixture, 'archived');

  await openNotes(fixture, fixture.lecturer);

  expect(screen.queryByLabelText(/^(Reply|Delete note)$/)).not.toBeOnTheScreen();
});
