import type { StatusVariant } from '@/constants/theme';
import type { Chapter, DraftSummary } from '@/domain/chapters/chapter';
import type { Supervision } from '@/domain/supervisions/supervision';

const WARNING_WAIT_DAY_COUNT = 3;
const DANGER_WAIT_DAY_COUNT = 7;

export interface ReviewQueueEntry {
  /** The chapter's id. */
  id: string;
  chapter: Chapter;
  draft: DraftSummary;
  studentName: string;
}

/** Returns the drafts that await review, longest wait first. */
export function buildReviewQueue(
  chapters: Chapter[],
  supervisions: Supervision[],
): ReviewQueueEntry[] {
  const studentNames = new Map(supervisions.map(({ id, studentName }) => [id, studentName]));

  return chapters
    .flatMap((chapter) => {
      const draft = chapter.unreviewedDraft;
      const studentName = studentNames.get(chapter.supervisionId);
      return draft && studentName ? [{ id: chapter.id, chapter, draft, studentName }] : [];
    })
    .sort((left, right) => left.draft.uploadedAt - right.draft.uploadedAt);
}

export function getWaitVariant(waitDayCount: number): StatusVariant {
  if (waitDayCount >= DANGER_WAIT_DAY_COUNT) {
    return 'danger';
  }

  return waitDayCount >= WARNING_WAIT_DAY_COUNT ? 'warning' : 'neutral';
}
