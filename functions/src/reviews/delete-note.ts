import type { ParsedInput } from '@/domain/commands/command-definitions';
import { CommandError } from '@/domain/commands/command-error';
import { createTombstone, type Note } from '@/domain/reviews/note';
import { applyNoteDeletion } from '@/domain/reviews/review-state';
import { getChapterEventContent } from '@/functions/src/chapters/chapter-event-content';
import { loadActiveSupervision, loadMemberRecord } from '@/functions/src/commands/authorization';
import type { CommandContext } from '@/functions/src/commands/command-context';
import { getCollection } from '@/functions/src/database/collections';
import { waitForReads } from '@/functions/src/database/wait-for-reads';
import { removeFile } from '@/functions/src/files/stored-files';
import { createActivityEvent } from '@/functions/src/history/create-activity-event';
import { loadReviewState, saveReviewState } from '@/functions/src/reviews/review-state-store';

interface NoteThread {
  rootNote: Note;
  replies: Note[];
}

function assertCanDelete(note: Note, actorId: string): void {
  if (note.deletedAt !== null) {
    throw new CommandError('not_found', `noteId=${note.id} has deletedAt=${note.deletedAt}`);
  }

  if (note.authorId !== actorId) {
    throw new CommandError(
      'forbidden',
      `noteId=${note.id} has authorId=${note.authorId}, expected ${actorId}`,
    );
  }
}

async function loadThread(context: CommandContext, note: Note): Promise<NoteThread> {
  const rootNote = note.parentNoteId
    ? await loadMemberRecord(context, 'notes', note.parentNoteId)
    : note;
  const replies = await context.transaction.listRecords(
    getCollection('notes').where('parentNoteId', '==', rootNote.id),
  );
  return { rootNote, replies };
}

/** Only its author deletes a reply, so a deleted root remains as a tombstone while it has any. */
function removeFromThread(
  { transaction, now }: CommandContext,
  note: Note,
  { rootNote, replies }: NoteThread,
): void {
  const notes = getCollection('notes');
  const hasRemainingReplies = replies.some((reply) => reply.id !== note.id);

  if (note.id === rootNote.id && hasRemainingReplies) {
    transaction.setRecord(notes, createTombstone(note, now));
  } else {
    transaction.deleteRecord(notes, note.id);
  }

  if (rootNote.deletedAt !== null && !hasRemainingReplies) {
    transaction.deleteRecord(notes, rootNote.id);
  }
}

export async function deleteNote(
  context: CommandContext,
  { noteId }: ParsedInput<'deleteNote'>,
): Promise<void> {
  const { transaction, actorId } = context;
  const note = await loadMemberRecord(context, 'notes', noteId);
  const [supervision, state, thread, quotingEvents] = await waitForReads([
    loadActiveSupervision(context, note.supervisionId),
    loadReviewState(context, note.chapterId),
    loadThread(context, note),
    transaction.listRecords(
      getCollection('activityEvents').where('noteId', '==', noteId).where('actorId', '==', actorId),
    ),
  ]);
  assertCanDelete(note, actorId);

  removeFromThread(context, note, thread);
  saveReviewState(context, state, applyNoteDeletion(state, noteId));
  if (note.attachment) {
    removeFile(transaction, note.attachment.storageKey);
  }

  for (const { id } of quotingEvents) {
    transaction.updateRecord(getCollection('activityEvents'), id, { excerpt: null, noteId: null });
  }

  const translationKey = note.parentNoteId ? 'replyDeleted' : 'noteDeleted';
  createActivityEvent(context, supervision, {
    ...getChapterEventContent(translationKey, state.chapter, { version: note.draftVersion }),
    type: 'note',
  });
}
