import {
  addNote,
  createChapter,
  createDraftFixture,
  submitReview,
  uploadDraft,
} from '@/dev/backend/chapter-fixture';
import { runCommandAs } from '@/dev/backend/test-user';
import { getRecord, listRecords } from '@/tests/support/records';

it('stores a note as typed, with its page', async () => {
  const draft = await createDraftFixture();
  const body = '<b>A & B</b>\n{{chapterTitle}} $t(key) 1/2';

  await addNote(draft, { body, pageNumber: 24 });

  expect(await listRecords('notes')).toMatchObject([
    { body, pageNumber: 24, draftId: draft.draftId, authorId: draft.lecturer.uid },
  ]);
});

it('leaves the draft awaiting review after notes alone', async () => {
  const draft = await createDraftFixture();

  await addNote(draft);

  expect(await listRecords('chapters')).toMatchObject([
    { status: 'in_progress', unreviewedDraft: { id: draft.draftId }, openNoteCount: 1 },
  ]);
});

it('sends one notification for several notes', async () => {
  const draft = await createDraftFixture();

  await submitReview(draft, { notes: [{}, {}] });

  expect(await listRecords('notifications', { userId: draft.student.uid })).toMatchObject([
    { type: 'new_note', title: '2 new notes on Research Method v1', refId: draft.draftId },
  ]);
});

it('marks a revision note on an earlier version as pending review', async () => {
  const firstDraft = await createDraftFixture();
  await uploadDraft(firstDraft);

  await addNote(firstDraft);

  expect(await listRecords('notes')).toMatchObject([{ draftVersion: 1, pendingReview: true }]);
});

it("rejects a note on another chapter's draft", async () => {
  const draft = await createDraftFixture();
  const { chapterId } = await createChapter(draft);

  await expect(addNote({ ...draft, chapterId })).rejects.toMatchObject({ reason: 'not_found' });
});

it.each([
  ['the same supervision', uploadDraft],
  ['another supervision', createDraftFixture],
])('does not overwrite a note whose noteId %s reuses', async (_, createOtherDraft) => {
  const draft = await createDraftFixture();
  const noteId = await addNote(draft, { body: 'Original' });

  const result = addNote(await createOtherDraft(draft), { noteId });

  await expect(result).rejects.toMatchObject({ reason: 'already_exists' });
  expect(await listRecords('notes')).toMatchObject([{ body: 'Original' }]);
});

describe('resolvedNoteIds', () => {
  it('resolves a note without a decision', async () => {
    const draft = await createDraftFixture();
    const noteId = await addNote(draft);

    await submitReview(draft, { resolvedNoteIds: [noteId] });

    expect(await getRecord('notes', noteId)).toMatchObject({ resolved: true });
    expect(await listRecords('notifications', { translationKey: 'notesResolved' })).toMatchObject([
      { title: '1 note on Research Method resolved' },
    ]);
  });

  it("ignores a deleted note and another supervision's note", async () => {
    const draft = await createDraftFixture();
    const foreignNoteId = await addNote(await createDraftFixture());

    await submitReview(draft, { resolvedNoteIds: ['deleted-note', foreignNoteId] });

    expect(await listRecords('notes')).toMatchObject([{ resolved: false }]);
    expect(await listRecords('notifications', { userId: draft.student.uid })).toEqual([]);
  });
});

describe('attachment', () => {
  it('takes sizeBytes from the store and retains the file', async () => {
    const draft = await createDraftFixture();
    const attachment = { fileName: 'Bab 3 koreksi.pdf', bytes: Buffer.alloc(321) };

    const noteId = await addNote(draft, { attachment });

    expect((await getRecord('notes', noteId)).attachment).toEqual({
      fileName: 'Bab 3 koreksi.pdf',
      mimeType: 'application/pdf',
      sizeBytes: 321,
      storageKey: `${draft.supervisionId}/notes/${noteId}`,
    });
    expect(await listRecords('storedFiles', { sizeBytes: 321, expiresAt: null })).toHaveLength(1);
  });

  it('rejects the whole review without a complete file', async () => {
    const { lecturer, chapterId, draftId } = await createDraftFixture();
    const attachment = { fileName: 'Koreksi.pdf' };
    const notes = [{ noteId: 'note-1', body: 'See file.', isRevisionRequest: false, attachment }];
    const input = { chapterId, draftId, notes, resolvedNoteIds: [], status: 'completed' };

    const result = runCommandAs(lecturer, 'submitReview', input);

    await expect(result).rejects.toMatchObject({ reason: 'upload_incomplete' });
    expect(await getRecord('chapters', chapterId)).toMatchObject({ status: 'in_progress' });
  });
});
