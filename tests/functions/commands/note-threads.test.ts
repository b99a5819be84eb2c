import { addNote, createDraftFixture } from '@/dev/backend/chapter-fixture';
import { runCommandAs } from '@/dev/backend/test-user';
import { getRecord, listRecords } from '@/tests/support/records';

const NOTE_BODY = 'Explain the sampling.';

async function createNoteFixture() {
  const draft = await createDraftFixture();
  const noteId = await addNote(draft, { body: NOTE_BODY, pageNumber: 24, attachment: {} });
  return { ...draft, noteId };
}

async function replyToNote(user, noteId, body = 'By district?') {
  await runCommandAs(user, 'replyToNote', { noteId, body });
  const [reply] = await listRecords('notes', { body });
  return reply;
}

function deleteNote(user, noteId) {
  return runCommandAs(user, 'deleteNote', { noteId });
}

describe('replyToNote', () => {
  it("stores a reply without its parent's page, attachment or revision request", async () => {
    const { student, noteId, draftId } = await createNoteFixture();

    const reply = await replyToNote(student, noteId);

    expect(reply).toMatchObject({
      draftId,
      parentNoteId: noteId,
      authorId: student.uid,
      isRevisionRequest: false,
      pageNumber: null,
      attachment: null,
    });
  });

  it.each([
    ['student', 'lecturer'],
    ['lecturer', 'student'],
  ])('from the %s notifies only the %s', async (authorRole, recipientRole) => {
    const fixture = await createNoteFixture();

    await replyToNote(fixture[authorRole], fixture.noteId);

    expect(await listRecords('notifications', { translationKey: 'replyAdded' })).toMatchObject([
      { userId: fixture[recipientRole].uid, title: 'Reply on Research Method v1' },
    ]);
  });

  it("attaches a reply to a reply to the thread's first note", async () => {
    const { student, lecturer, noteId } = await createNoteFixture();
    const firstReply = await replyToNote(student, noteId);

    const secondReply = await replyToNote(lecturer, firstReply.id, 'Yes.');

    expect(secondReply.parentNoteId).toBe(noteId);
  });
});

describe('deleteNote', () => {
  it("removes the note, its attachment and its share of the chapter's count", async () => {
    const { lecturer, noteId, draftId } = await createNoteFixture();

    await deleteNote(lecturer, noteId);

    expect(await listRecords('notes')).toEqual([]);
    expect(await listRecords('chapters')).toMatchObject([{ openNoteCount: 0 }]);
    expect(await listRecords('storedFiles')).toMatchObject([
      { id: expect.stringContaining(draftId) },
    ]);
  });

  it('leaves its text in no record', async () => {
    const { student, lecturer, noteId } = await createNoteFixture();
    await replyToNote(student, noteId);

    await deleteNote(lecturer, noteId);

    const collectionNames = ['notes', 'activityEvents', 'notifications', 'commandResults'];
    const records = await Promise.all(collectionNames.map((name) => listRecords(name)));
    expect(JSON.stringify(records)).not.toContain(NOTE_BODY);
  });

  it("keeps another author's excerpt whose noteId was reused", async () => {
    const { student, chapterId, noteId } = await createNoteFixture();
    await runCommandAs(student, 'deleteChapter', { chapterId });
    const otherDraft = await createDraftFixture();
    await addNote(otherDraft, { noteId });

    await deleteNote(otherDraft.lecturer, noteId);

    expect(await listRecords('activityEvents', { excerpt: NOTE_BODY })).toHaveLength(1);
  });

  it('keeps the replies and their excerpts', async () => {
    const { student, lecturer, noteId } = await createNoteFixture();
    const reply = await replyToNote(student, noteId);

    await deleteNote(lecturer, noteId);

    expect(await getRecord('notes', reply.id)).toEqual(reply);
    expect(await listRecords('activityEvents', { excerpt: reply.body })).toHaveLength(1);
  });

  it('replaces a note that has replies with a tombstone', async () => {
    const { student, lecturer, noteId } = await createNoteFixture();
    await replyToNote(student, noteId);

    await deleteNote(lecturer, noteId);

    expect(await getRecord('notes', noteId)).toMatchObject({
      body: '',
      isRevisionRequest: false,
      attachment: null,
      deletedAt: expect.any(Number),
    });
  });

  it('rejects a tombstone', async () => {
    const { student, lecturer, noteId } = await createNoteFixture();
    await replyToNote(student, noteId);
    await deleteNote(lecturer, noteId);

    await expect(deleteNote(lecturer, noteId)).rejects.toMatchObject({ reason: 'not_found' });
  });

  it('removes a tombstone with its last reply', async () => {
    const { student, lecturer, noteId } = await createNoteFixture();
    const reply = await replyToNote(student, noteId);
    await deleteNote(lecturer, noteId);

    await deleteNote(student, reply.id);

    expect(await listRecords('notes')).toEqual([]);
  });

  it('keeps a note whose last reply is deleted', async () => {
    const { student, noteId } = await createNoteFixture();
    const reply = await replyToNote(student, noteId);

    await deleteNote(student, reply.id);

    expect(await listRecords('notes')).toMatchObject([{ id: noteId, body: NOTE_BODY }]);
  });

  it("forbids the lecturer to delete the student's reply", async () => {
    const { student, lecturer, noteId } = await createNoteFixture();
    const reply = await replyToNote(student, noteId);

    await expect(deleteNote(lecturer, reply.id)).rejects.toMatchObject({ reason: 'forbidden' });
  });
});
