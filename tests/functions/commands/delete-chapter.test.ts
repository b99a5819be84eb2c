import {
  addNote,
  completeChapter,
  createChapter,
  createChapterFixture,
  createDraftFixture,
  requestRevision,
  uploadDraft,
} from '@/dev/backend/chapter-fixture';
import { runCommandAs } from '@/dev/backend/test-user';
import { getRecord, listRecords } from '@/tests/support/records';

const DEPENDENT_COLLECTIONS = ['drafts', 'notes', 'storedFiles', 'reminders'];

function deleteChapter({ student, chapterId }) {
  return runCommandAs(student, 'deleteChapter', { chapterId });
}

async function listDependentRecords() {
  const records = await Promise.all(DEPENDENT_COLLECTIONS.map((name) => listRecords(name)));
  return records.flat();
}

it('removes the chapter with its drafts, notes, files and reminders', async () => {
  const draft = await createDraftFixture();
  await requestRevision(draft, { notes: [{ attachment: {} }] });

  await deleteChapter(draft);

  expect(await listRecords('chapters')).toEqual([]);
  expect(await listDependentRecords()).toEqual([]);
});

it("keeps another chapter's records", async () => {
  const chapter = await createChapterFixture();
  const otherDraft = await uploadDraft(await createChapter(chapter));
  await requestRevision(otherDraft, { notes: [{ attachment: {} }] });
  const expectedRecords = await listDependentRecords();

  await deleteChapter(chapter);

  expect(await listDependentRecords()).toEqual(expectedRecords);
});

it('renumbers the later chapters', async () => {
  const firstChapter = await createChapterFixture();
  const secondChapter = await createChapter(firstChapter);

  await deleteChapter(firstChapter);

  expect(await getRecord('chapters', secondChapter.chapterId)).toMatchObject({ order: 0 });
});

it('leaves note excerpts in History', async () => {
  const draft = await createDraftFixture();
  const noteId = await addNote(draft, { body: 'Cite a source.' });

  await deleteChapter(draft);

  expect(await listRecords('activityEvents', { noteId })).toMatchObject([
    { excerpt: 'Cite a source.' },
  ]);
});

it.each([
  ['a draft', uploadDraft],
  ['a decision', completeChapter],
])('notifies the lecturer if the chapter had %s', async (_, changeChapter) => {
  const chapter = await createChapterFixture();
  await changeChapter(chapter);

  await deleteChapter(chapter);

  expect(await listRecords('notifications', { translationKey: 'chapterDeleted' })).toMatchObject([
    { userId: chapter.lecturer.uid, title: 'Research Method deleted', refType: 'supervision' },
  ]);
});

it('writes an event but no notification for an empty chapter', async () => {
  const filter = { translationKey: 'chapterDeleted' };

  await deleteChapter(await createChapterFixture());

  expect(await listRecords('activityEvents', filter)).toHaveLength(1);
  expect(await listRecords('notifications', filter)).toEqual([]);
});
