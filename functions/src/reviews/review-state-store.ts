import { isDeepStrictEqual } from 'node:util';

import type { ReviewState } from '@/domain/reviews/review-state';
import { loadMemberRecord } from '@/functions/src/commands/authorization';
import type { CommandContext } from '@/functions/src/commands/command-context';
import { getCollection } from '@/functions/src/database/collections';
import type { WriteContext } from '@/functions/src/database/record-transaction';
import { waitForReads } from '@/functions/src/database/wait-for-reads';
import { scheduleDeadlineReminders } from '@/functions/src/reminders/deadline-reminders';

export async function loadReviewState(
  context: CommandContext,
  chapterId: string,
): Promise<ReviewState> {
  const [chapter, notes] = await waitForReads([
    loadMemberRecord(context, 'chapters', chapterId),
    context.transaction.listRecords(
      getCollection('notes')
        .where('chapterId', '==', chapterId)
        .where('isRevisionRequest', '==', true)
        .where('resolved', '==', false),
    ),
  ]);
  return { chapter, notes };
}

/** Writes the chapter, the new and changed notes, and the reminders of a changed deadline. */
export function saveReviewState(
  context: WriteContext,
  previousState: ReviewState,
  { chapter, notes }: ReviewState,
): void {
  const { transaction, now } = context;
  transaction.setRecord(getCollection('chapters'), { ...chapter, updatedAt: now });

  for (const note of notes) {
    const previousNote = previousState.notes.find(({ id }) => id === note.id);
    if (!isDeepStrictEqual(note, previousNote)) {
      transaction.setRecord(getCollection('notes'), note);
    }
  }

  if (chapter.revisionDeadline !== previousState.chapter.revisionDeadline) {
    scheduleDeadlineReminders(context, chapter);
  }
}
