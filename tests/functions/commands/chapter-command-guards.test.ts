import { addNote, createDraftFixture, uploadDraft } from '@/dev/backend/chapter-fixture';
import { storeFile } from '@/dev/backend/file-fixture';
import { createSupervisionFixture } from '@/dev/backend/supervision-fixture';
import { runCommandAs } from '@/dev/backend/test-user';
import { getDraftStorageKey } from '@/domain/files/storage-key';
import { listRecords } from '@/tests/support/records';
import { setSupervisionStatus } from '@/tests/support/supervision-status';

const SINGLE_ROLE_COMMANDS = [
  ['createChapters', 'student'],
  ['renameChapter', 'student'],
  ['reorderChapters', 'student'],
  ['deleteChapter', 'student'],
  ['createDraft', 'student'],
  ['deleteDraft', 'student'],
  ['submitReview', 'lecturer'],
  ['deleteNote', 'lecturer'],
];
const COMMANDS = [...SINGLE_ROLE_COMMANDS, ['replyToNote', 'student']];

/** Returns a supervision and a valid input for each command. */
async function createCommandFixture() {
  const firstDraft = await createDraftFixture();
  const noteId = await addNote(firstDraft);
  const { supervisionId, chapterId, draftId } = await uploadDraft(firstDraft);
  const mimeType = 'application/pdf';
  await storeFile(getDraftStorageKey(supervisionId, 'draft-3'), Buffer.from('%PDF'), mimeType);

  const inputs = {
    createChapters: { supervisionId, chapterTitles: ['Conclusion'] },
    renameChapter: { chapterId, title: 'Method' },
    reorderChapters: { supervisionId, chapterIds: [chapterId] },
    deleteChapter: { chapterId },
    createDraft: { chapterId, draftId: 'draft-3', fileName: 'Bab 3.pdf', mimeType },
    deleteDraft: { draftId },
    submitReview: { chapterId, draftId, notes: [], resolvedNoteIds: [], status: 'completed' },
    replyToNote: { noteId, body: 'By district?' },
    deleteNote: { noteId },
  };
  return { ...firstDraft, inputs };
}

function listAllRecords() {
  const collectionNames = ['chapters', 'drafts', 'notes', 'activityEvents', 'notifications'];
  return Promise.all(collectionNames.map((collectionName) => listRecords(collectionName)));
}

it.each(SINGLE_ROLE_COMMANDS)('rejects %s unless role=%s', async (commandName, role) => {
  const { student, lecturer, inputs } = await createCommandFixture();
  const counterpart = role === 'student' ? lecturer : student;

  const result = runCommandAs(counterpart, commandName, inputs[commandName]);

  await expect(result).rejects.toMatchObject({ reason: 'forbidden' });
});

it.each(COMMANDS)("rejects %s from another supervision's %s", async (commandName, role) => {
  const { inputs } = await createCommandFixture();
  const otherSupervision = await createSupervisionFixture();

  const result = runCommandAs(otherSupervision[role], commandName, inputs[commandName]);

  await expect(result).rejects.toMatchObject({ reason: 'not_found' });
});

it.each(COMMANDS)('rejects %s in an archived supervision', async (commandName, role) => {
  const fixture = await createCommandFixture();
  await setSupervisionStatus(fixture, 'archived');

  const result = runCommandAs(fixture[role], commandName, fixture.inputs[commandName]);

  await expect(result).rejects.toMatchObject({ reason: 'supervision_inactive' });
});

it.each(COMMANDS)('changes nothing when %s is retried with its key', async (commandName, role) => {
  const fixture = await createCommandFixture();
  const runCommand = () =>
    runCommandAs(fixture[role], commandName, fixture.inputs[commandName], {
      idempotencyKey: 'key-1',
    });
  const expectedResult = await runCommand();
  const expectedRecords = await listAllRecords();

  const result = await runCommand();

  expect(result).toEqual(expectedResult);
  expect(await listAllRecords()).toEqual(expectedRecords);
});
