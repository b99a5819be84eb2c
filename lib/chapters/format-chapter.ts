import type { TFunction } from 'i18next';

import type { Chapter } from '@/domain/chapters/chapter';
import { countCompletedChapters } from '@/domain/chapters/chapter-progress';
import { formatCountdown, isChapterOverdue } from '@/lib/chapters/deadline-countdown';
import { joinMetadata } from '@/lib/format-text';

export function formatChapterProgress(t: TFunction, chapters: Chapter[]): string {
  return t('chapters.progress', {
    completedCount: countCompletedChapters(chapters),
    chapterCount: chapters.length,
  });
}

/** The short text beside the status badge in a list. */
export function formatChapterCaption(t: TFunction, chapter: Chapter, now: number): string {
  const { revisionDeadline, unreviewedDraft, newestDraft } = chapter;

  if (revisionDeadline !== null) {
    return isChapterOverdue(chapter, now)
      ? formatCountdown(t, revisionDeadline, now)
      : t('chapters.dueDate', { revisionDeadline });
  }
  if (unreviewedDraft) {
    return t('chapters.inReview');
  }

  return newestDraft ? t('chapters.newestVersion', newestDraft) : t('chapters.noDrafts');
}

/** The line below the status on the chapter's own screen. */
export function formatStatusDetail(t: TFunction, chapter: Chapter, now: number): string {
  const { status, revisionDeadline, unreviewedDraft, lastDecision } = chapter;

  if (revisionDeadline !== null) {
    return joinMetadata(
      t('chapters.dueDateTime', { revisionDeadline }),
      chapter.isActive && formatCountdown(t, revisionDeadline, now),
    );
  }
  if (unreviewedDraft) {
    return t('chapters.awaitingReview', unreviewedDraft);
  }
  if (!lastDecision) {
    return t('chapters.awaitingFirstDraft');
  }

  return status === 'completed'
    ? t('chapters.approvedOn', { decidedAt: lastDecision.decidedAt })
    : t('chapters.approvedVersionDeleted');
}

/** The label of the button that opens the review form. */
export function formatReviewAction(t: TFunction, chapter: Chapter): string {
  if (chapter.unreviewedDraft) {
    return t('chapters.reviewVersion', chapter.unreviewedDraft);
  }
  if (chapter.newestDraft) {
    return t('chapters.addNoteOrChangeDecision');
  }

  return chapter.status === 'not_started' ? t('chapters.setStatus') : t('chapters.changeDecision');
}
