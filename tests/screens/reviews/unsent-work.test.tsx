import { screen, waitFor } from '@testing-library/react-native';

import { addNote, createDraftFixture } from '@/dev/backend/chapter-fixture';
import { createSignedInClient, createSignedOutClient } from '@/dev/backend/signed-in-client';
import { runCommandAs } from '@/dev/backend/test-user';
import { deleteOrphanedWork } from '@/lib/chapters/unsent-work';
import { renderChapter, renderDraft } from '@/tests/support/chapter-screens';
import { listUnsentKeys } from '@/tests/support/device-storage';
import { killApp, renderApp } from '@/tests/support/render-app';
import { startReview } from '@/tests/support/review-actions';
import { fillField, pressButton } from '@/tests/support/screen-actions';
import { setSupervisionStatus } from '@/tests/support/supervision-status';

async function storeUnsentReview() {
  const draft = await startReview();

  await killApp();
  return draft;
}

async function storeUnsentReply() {
  const draft = await createDraftFixture();
  const noteId = await addNote(draft);
  await renderDraft(draft);
  await pressButton('Reply');
  await fillField('Your reply', 'By district?');

  await killApp();
  return { ...draft, noteId };
}

describe('after its record is deleted', () => {
  it('deletes an unsent review', async () => {
    const { student, lecturer, chapterId } = await storeUnsentReview();
    await runCommandAs(student, 'deleteChapter', { chapterId });

    await renderApp({ user: lecturer, url: '/reviews' });

    await waitFor(async () => expect(await listUnsentKeys(lecturer)).toEqual([]));
  });

  it('deletes an unsent reply', async () => {
    const { student, lecturer, noteId } = await storeUnsentReply();
    await runCommandAs(lecturer, 'deleteNote', { noteId });

    await renderApp({ user: student, url: '/chapters' });

    await waitFor(async () => expect(await listUnsentKeys(student)).toEqual([]));
  });
});

it('keeps an unsent review when the session has expired', async () => {
  const { lecturer } = await storeUnsentReview();

  const deletion = deleteOrphanedWork(createSignedOutClient().firestore, lecturer.uid);

  await expect(deletion).rejects.toMatchObject({ code: 'permission-denied' });
  expect(await listUnsentKeys(lecturer)).toHaveLength(1);
});

describe('after the supervision is archived', () => {
  it('keeps an unsent review', async () => {
    const fixture = await storeUnsentReview();
    await setSupervisionStatus(fixture, 'archived');
    const { firestore } = await createSignedInClient(fixture.lecturer);

    await deleteOrphanedWork(firestore, fixture.lecturer.uid);

    expect(await listUnsentKeys(fixture.lecturer)).toHaveLength(1);
  });

  it('opens an unsent review from its chapter, to be copied or discarded', async () => {
    const fixture = await storeUnsentReview();
    await setSupervisionStatus(fixture, 'archived');
    await renderChapter(fixture, { user: fixture.lecturer });

    await pressButton('See your unsent review');

    expect(await screen.findByText('Cite a source.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  });

  it('shows an unsent reply that cannot be sent', async () => {
    const fixture = await storeUnsentReply();
    await setSupervisionStatus(fixture, 'archived');

    await renderDraft(fixture);

    await screen.findByText(/archived, so it is read-only/);
    expect(await screen.findByLabelText('Your reply')).toHaveDisplayValue('By district?');
    expect(screen.getByRole('button', { name: 'Send reply' })).toBeDisabled();
  });
});
