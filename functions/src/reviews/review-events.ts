import type { Chapter } from '@/domain/chapters/chapter';
import type { EventContent } from '@/domain/history/event-content';
import type { Review } from '@/domain/reviews/review-state';
import type { Supervision } from '@/domain/supervisions/supervision';
import {
  getChapterEventContent,
  getDraftEventContent,
} from '@/functions/src/chapters/chapter-event-content';
import type { WriteContext } from '@/functions/src/database/record-transaction';
import { createActivityEvent } from '@/functions/src/history/create-activity-event';
import { createNotification } from '@/functions/src/notifications/create-notification';

function getDecisionContent(
  chapter: Chapter,
  revisionDeadline: number | null,
  revisionKey: 'chapterNeedsRevision' | 'revisionRequested',
): EventContent {
  if (revisionDeadline === null) {
    return getChapterEventContent('chapterCompleted', chapter);
  }

  const isDeadlineChange =
    chapter.status === 'needs_revision' && chapter.revisionDeadline !== revisionDeadline;
  const translationKey = isDeadlineChange ? 'revisionDeadlineChanged' : revisionKey;
  return getChapterEventContent(translationKey, chapter, { revisionDeadline });
}

function getResolutionContent(chapter: Chapter, review: Review): EventContent {
  return getChapterEventContent('notesResolved', chapter, { count: review.resolvedNoteIds.length });
}

function getNotificationContent(chapter: Chapter, review: Review): EventContent {
  if (review.decision) {
    return getDecisionContent(chapter, review.decision.revisionDeadline, 'revisionRequested');
  }

  const [firstNote] = review.newNotes;
  return firstNote
    ? getDraftEventContent('notesAdded', chapter, firstNote, { count: review.newNotes.length })
    : getResolutionContent(chapter, review);
}

/** Writes an event for each part of `review`, and one notification. `chapter` predates `review`. */
export function createReviewEvents(
  context: WriteContext,
  supervision: Supervision,
  chapter: Chapter,
  review: Review,
): void {
  const { newNotes, resolvedNoteIds, decision } = review;

  for (const note of newNotes) {
    createActivityEvent({ ...context, now: note.createdAt }, supervision, {
      ...getDraftEventContent('noteAdded', chapter, note),
      type: 'note',
      quotedText: note.body,
      noteId: note.id,
    });
  }

  // History sorts by time, so each of these events is 1 ms later than the one before it.
  const resolvedAt = context.now + newNotes.length;

  if (resolvedNoteIds.length > 0) {
    createActivityEvent({ ...context, now: resolvedAt }, supervision, {
      ...getResolutionContent(chapter, review),
      type: 'note',
    });
  }

  if (decision) {
    createActivityEvent({ ...context, now: resolvedAt + 1 }, supervision, {
      ...getDecisionContent(chapter, decision.revisionDeadline, 'chapterNeedsRevision'),
      type: 'status',
    });
  }

  createNotification(context, supervision, {
    ...getNotificationContent(chapter, review),
    type: decision ? 'status_change' : 'new_note',
    userId: supervision.studentId,
  });
}
