// The keys and values are literal, as format version 1 stores them.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { addNote, createDraftFixture } from '@/dev/backend/chapter-fixture';
import { createSupervisionFixture } from '@/dev/backend/supervision-fixture';
import { renderApp } from '@/tests/support/render-app';

function storeEntry(key, value) {
  return AsyncStorage.setItem(key, JSON.stringify({ formatVersion: 1, value }));
}

it('opens the selected supervision', async () => {
  const { student } = await createSupervisionFixture();
  const { supervisionId } = await createSupervisionFixture({
    student,
    thesisTitle: 'Second title',
  });
  await storeEntry(`cache/${student.uid}/selectedSupervisionId`, supervisionId);

  await renderApp({ user: student });

  expect(await screen.findByText('Second title')).toBeOnTheScreen();
});

it('sends a queued message', async () => {
  const { student, lecturer, supervisionId } = await createSupervisionFixture();
  const id = `message-${supervisionId}`;
  await storeEntry(`unsent/${student.uid}/messages/${id}`, {
    id,
    supervisionId,
    memberIds: [student.uid, lecturer.uid],
    senderId: student.uid,
    body: 'Selamat pagi, Bu.',
    draftRef: null,
    status: 'queued',
    queuedAt: Date.now(),
  });

  await renderApp({ user: student, url: '/chat' });

  expect(await screen.findByText('Sent')).toBeOnTheScreen();
});

it("restores the composer's text", async () => {
  const { student, supervisionId } = await createSupervisionFixture();
  await storeEntry(`unsent/${student.uid}/composer/${supervisionId}/body`, 'Selamat');

  await renderApp({ user: student, url: '/chat' });

  expect(await screen.findByDisplayValue('Selamat')).toBeOnTheScreen();
});

it('restores an unsent review', async () => {
  const { lecturer, supervisionId, chapterId, draftId } = await createDraftFixture();
  await storeEntry(`unsent/${lecturer.uid}/records/chapters/${supervisionId}/${chapterId}/review`, {
    reviewId: 'review-1',
    draft: { id: draftId, version: 1 },
    resolvedNoteIds: [],
    notes: [{ noteId: 'note-1', body: 'Cite the source.', isRevisionRequest: true, pageText: '4' }],
    attachments: {},
    decision: 'notes_only',
    revisionDeadline: null,
  });

  await renderApp({
    user: lecturer,
    url: `/supervisions/${supervisionId}/chapters/${chapterId}/review`,
  });

  expect(await screen.findByDisplayValue('Cite the source.')).toBeOnTheScreen();
});

it('restores an unsent reply', async () => {
  const draft = await createDraftFixture();
  const { student, supervisionId, draftId } = draft;
  const noteId = await addNote(draft);
  await storeEntry(`unsent/${student.uid}/records/notes/${supervisionId}/${noteId}/reply`, {
    formId: 'form-1',
    body: 'Baik, Bu.',
  });

  await renderApp({ user: student, url: `/supervisions/${supervisionId}/drafts/${draftId}` });

  expect(await screen.findByDisplayValue('Baik, Bu.')).toBeOnTheScreen();
});
