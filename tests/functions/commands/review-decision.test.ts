import {
  addNote,
  completeChapter,
  createChapterFixture,
  createDraftFixture,
  requestRevision,
  submitReview,
  uploadDraft,
} from '@/dev/backend/chapter-fixture';
import { DAY_MS } from '@/domain/time';
import { getRecord, listRecords } from '@/tests/support/records';

const now = Date.parse('2027-01-11T01:12:00Z');
const revisionDeadline = Date.parse('2027-01-14T16:59:00Z');

it('sets needs_revision with its deadline and reminders', async () => {
  await requestRevision(await createDraftFixture(), { revisionDeadline, now });

  expect(await listRecords('chapters')).toMatchObject([
    { status: 'needs_revision', revisionDeadline, unreviewedDraft: null },
  ]);
  expect(await listRecords('reminders')).toMatchObject([
    { dueAt: revisionDeadline - DAY_MS },
    { dueAt: revisionDeadline },
  ]);
});

it('sends one notification for notes and a decision', async () => {
  const draft = await createDraftFixture();

  await requestRevision(draft, { notes: [{}, {}], revisionDeadline, now });

  expect(await listRecords('notifications', { userId: draft.student.uid })).toMatchObject([
    { type: 'status_change', title: 'Research Method needs revision by 14 Jan, 16:59' },
  ]);
});

it('writes an event for each note and then one for the decision', async () => {
  const draft = await createDraftFixture();

  await requestRevision(draft, { notes: [{ body: 'First' }, { body: 'Second' }] });

  const events = await listRecords('activityEvents', { actorId: draft.lecturer.uid });
  expect(events.sort((left, right) => left.at - right.at)).toMatchObject([
    { type: 'note', summary: 'Note on Research Method v1', excerpt: 'First' },
    { type: 'note', summary: 'Note on Research Method v1', excerpt: 'Second' },
    { type: 'status', summary: 'Research Method needs revision' },
  ]);
});

it('rejects a deadline that is not in the future', async () => {
  const result = requestRevision(await createDraftFixture(), { revisionDeadline: now, now });

  await expect(result).rejects.toMatchObject({ reason: 'time_in_past' });
});

it('completes a chapter that has no draft', async () => {
  await completeChapter(await createChapterFixture());

  expect(await listRecords('chapters')).toMatchObject([{ status: 'completed' }]);
});

it('ignores a deadline that is sent with completed', async () => {
  await submitReview(await createDraftFixture(), { status: 'completed', revisionDeadline, now });

  expect(await listRecords('chapters')).toMatchObject([
    { status: 'completed', revisionDeadline: null },
  ]);
});

it('moves the reminders and notifies the student when the deadline changes', async () => {
  const draft = await createDraftFixture();
  await requestRevision(draft, { revisionDeadline: revisionDeadline - DAY_MS, now });

  await requestRevision(draft, { revisionDeadline, now });

  const title = 'Deadline for Research Method moved to 14 Jan, 16:59';
  expect(await listRecords('notifications', { title })).toHaveLength(1);
  expect(await listRecords('reminders')).toMatchObject([
    { revisionDeadline },
    { revisionDeadline },
  ]);
});

it('changes completed to needs_revision', async () => {
  const draft = await createDraftFixture();
  await completeChapter(draft);

  await requestRevision(draft);

  expect(await listRecords('chapters')).toMatchObject([{ status: 'needs_revision' }]);
});

it('resolves every revision note and removes the reminders on completed', async () => {
  const draft = await createDraftFixture();
  await requestRevision(draft, { notes: [{}] });

  await completeChapter(draft, { notes: [{}] });

  expect(await listRecords('notes')).toMatchObject([{ resolved: true }, { resolved: true }]);
  expect(await listRecords('reminders')).toEqual([]);
});

it('reopens the pending notes that needs_revision does not resolve', async () => {
  const firstDraft = await createDraftFixture();
  const fixedNoteId = await addNote(firstDraft);
  const unfixedNoteId = await addNote(firstDraft);

  await requestRevision(await uploadDraft(firstDraft), { resolvedNoteIds: [fixedNoteId] });

  expect(await listRecords('notes', { pendingReview: true })).toEqual([]);
  expect(await getRecord('notes', fixedNoteId)).toMatchObject({ resolved: true });
  expect(await getRecord('notes', unfixedNoteId)).toMatchObject({ resolved: false });
});

it.each([
  ['an earlier version', createDraftFixture],
  ['no version', createChapterFixture],
])('rejects a decision on %s after an upload', async (_, createFixture) => {
  const staleFixture = await createFixture();
  await uploadDraft(staleFixture);

  await expect(completeChapter(staleFixture)).rejects.toMatchObject({ reason: 'version_conflict' });
});
