import {
  completeChapter,
  createChapter,
  createChapterFixture,
  createDraftFixture,
  requestRevision,
  uploadDraft,
} from '@/dev/backend/chapter-fixture';
import { createSupervisionFixture } from '@/dev/backend/supervision-fixture';
import { runCommandAs } from '@/dev/backend/test-user';
import { DAY_MS } from '@/domain/time';
import { getRecord, listRecords } from '@/tests/support/records';

it('moves a not_started chapter to in_progress, with version 1 awaiting review', async () => {
  const { chapterId, draftId, version } = await uploadDraft(await createChapterFixture());

  expect(version).toBe(1);
  expect(await getRecord('chapters', chapterId)).toMatchObject({
    status: 'in_progress',
    unreviewedDraft: { id: draftId, version: 1 },
  });
});

it('takes sizeBytes from the store and retains the file', async () => {
  const { draftId } = await uploadDraft(await createChapterFixture(), { bytes: Buffer.alloc(123) });

  expect(await getRecord('drafts', draftId)).toMatchObject({ sizeBytes: 123 });
  expect(await listRecords('storedFiles')).toMatchObject([{ expiresAt: null }]);
});

it.each([
  ['BAB 1.PDF', null, 'application/pdf'],
  ['Bab 1. Pendahuluan', 'application/pdf', 'application/pdf'],
  ['catatan.rtf', 'application/msword', 'application/rtf'],
  ['[REVISI] Bab 3 #2 100% final?.pdf', 'application/octet-stream', 'application/pdf'],
])('stores %s with mimeType=%s as %s', async (fileName, mimeType, expectedType) => {
  const { draftId } = await uploadDraft(await createChapterFixture(), { fileName, mimeType });

  expect(await getRecord('drafts', draftId)).toMatchObject({ fileName, mimeType: expectedType });
});

it('rejects a file type that is not allowed', async () => {
  const chapter = await createChapterFixture();

  const result = uploadDraft(chapter, { fileName: 'scan.jpg', mimeType: 'image/jpeg' });

  await expect(result).rejects.toMatchObject({ reason: 'invalid_input' });
});

it('creates no draft without a complete file', async () => {
  const { student, chapterId } = await createChapterFixture();
  const input = { chapterId, draftId: 'draft-1', fileName: 'Bab 3.pdf' };

  const result = runCommandAs(student, 'createDraft', input);

  await expect(result).rejects.toMatchObject({ reason: 'upload_incomplete' });
  expect(await listRecords('drafts')).toEqual([]);
});

it('writes an event and notifies the lecturer, with markup in the title as typed', async () => {
  const title = '<b>A & B</b> {{version}} $t(key) 1/2';
  const chapter = await createChapter(await createSupervisionFixture(), { title });

  const { draftId, student, lecturer } = await uploadDraft(chapter);

  expect(await listRecords('activityEvents', { type: 'draft' })).toMatchObject([
    { summary: `${title} v1 uploaded`, actorId: student.uid, refId: draftId },
  ]);
  expect(await listRecords('notifications', { type: 'new_draft' })).toMatchObject([
    { title: `${title} v1 uploaded`, userId: lecturer.uid, refId: draftId },
  ]);
});

it('sets lastStudentActivityAt', async () => {
  const now = Date.now() + DAY_MS;

  await uploadDraft(await createChapterFixture(), { now });

  expect(await listRecords('supervisions')).toMatchObject([{ lastStudentActivityAt: now }]);
});

it('ends a revision request and marks its notes as pending review', async () => {
  const draft = await createDraftFixture();
  await requestRevision(draft, { notes: [{ noteId: 'note-1' }, { isRevisionRequest: false }] });

  await uploadDraft(draft);

  expect(await listRecords('chapters')).toMatchObject([
    { status: 'in_progress', revisionDeadline: null, openNoteCount: 0, pendingNoteCount: 1 },
  ]);
  expect(await listRecords('notes', { pendingReview: true })).toMatchObject([{ id: 'note-1' }]);
  expect(await listRecords('reminders')).toEqual([]);
});

it('reopens a completed chapter', async () => {
  const draft = await createDraftFixture();
  await completeChapter(draft);

  await uploadDraft(draft);

  const events = await listRecords('activityEvents', { translationKey: 'chapterReopened' });
  expect(events).toHaveLength(1);
  expect(await listRecords('chapters')).toMatchObject([{ status: 'in_progress' }]);
});

it('gives concurrent uploads distinct versions', async () => {
  const chapter = await createChapterFixture();

  const drafts = await Promise.all([uploadDraft(chapter), uploadDraft(chapter)]);

  expect(drafts.map((draft) => draft.version).sort()).toEqual([1, 2]);
  expect(await listRecords('chapters')).toMatchObject([{ newestDraft: { version: 2 } }]);
});

it.each([
  ['the same supervision', createChapter],
  ['another supervision', createChapterFixture],
])('does not overwrite a draft whose draftId %s reuses', async (_, createOtherChapter) => {
  const draft = await createDraftFixture();
  const expectedDrafts = await listRecords('drafts');

  const result = uploadDraft(await createOtherChapter(draft), { draftId: draft.draftId });

  await expect(result).rejects.toMatchObject({ reason: 'already_exists' });
  expect(await listRecords('drafts')).toEqual(expectedDrafts);
});
