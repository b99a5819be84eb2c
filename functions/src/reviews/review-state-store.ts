import { isDeepStrictEqual } from 'node:util';

import type { Chapter } from '@/domain/chapters/chapter';
import type { ReviewState } from '@/domain/reviews/review-state';
import { getCollection } from '@/functions/src/database/collections';
import type { RecordTransaction, WriteContext } from '@/functions/src/database/record-transaction';
import { scheduleDeadlineReminders } from '@/functions/src/reminders/deadline-reminders';

export async function loadReviewState(
  transaction: RecordTransaction,
  chapter: Chapter,
): Promise<ReviewState> {
  const notes = await transaction.listRecords(
    getCollection('notes')
      .where('chapterId', '==', chapter.id)
      .where('isRevisionRequest', '==', true)
      .where('resolved', '==', false),
  );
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
