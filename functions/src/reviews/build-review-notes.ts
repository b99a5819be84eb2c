import type { ParsedInput } from '@/domain/commands/command-definitions';
import { CommandError } from '@/domain/commands/command-error';
import type { Draft } from '@/domain/drafts/draft';
import { getAttachmentStorageKey } from '@/domain/files/storage-key';
import { NOTE_DEFAULTS, type Note } from '@/domain/reviews/note';
import type { ReviewNote } from '@/domain/reviews/review-commands';
import { loadMemberRecord } from '@/functions/src/commands/authorization';
import type { CommandContext } from '@/functions/src/commands/command-context';
import { waitForReads } from '@/functions/src/database/wait-for-reads';
import { assertUnusedIds } from '@/functions/src/drafts/assert-unused-ids';
import { loadUploadedFile } from '@/functions/src/drafts/load-uploaded-file';

async function buildNote(
  { transaction, actorId }: CommandContext,
  draft: Draft,
  { noteId, body, isRevisionRequest, pageNumber = null, attachment }: ReviewNote,
  createdAt: number,
): Promise<Note> {
  const storageKey = getAttachmentStorageKey(draft.supervisionId, noteId);
  const file = attachment ? await loadUploadedFile(transaction, storageKey, attachment) : null;

  return {
    ...NOTE_DEFAULTS,
    id: noteId,
    supervisionId: draft.supervisionId,
    memberIds: draft.memberIds,
    chapterId: draft.chapterId,
    draftId: draft.id,
    draftVersion: draft.version,
    authorId: actorId,
    body,
    isRevisionRequest,
    pageNumber,
    attachment: file,
    createdAt,
  };
}

/** Validates the new notes of a review and returns their records, without writing them. */
export async function buildReviewNotes(
  context: CommandContext,
  { chapterId, draftId, notes }: ParsedInput<'submitReview'>,
): Promise<Note[]> {
  if (draftId === null || notes.length === 0) {
    return [];
  }

  const noteIds = notes.map((note) => note.noteId);
  const [draft] = await waitForReads([
    loadMemberRecord(context, 'drafts', draftId),
    assertUnusedIds(context.transaction, 'notes', noteIds),
  ]);

  if (draft.chapterId !== chapterId) {
    throw new CommandError(
      'not_found',
      `draftId=${draftId} has chapterId=${draft.chapterId}, expected ${chapterId}`,
    );
  }

  // The notes are 1 ms apart, so that sorting by time keeps the order in which they were written.
  return waitForReads(
    notes.map((note, index) => buildNote(context, draft, note, context.now + index)),
  );
}
