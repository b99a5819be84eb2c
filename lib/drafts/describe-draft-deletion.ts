import type { TFunction } from 'i18next';

import type { Chapter, DraftSummary } from '@/domain/chapters/chapter';
import { applyDraftDeletion } from '@/domain/reviews/review-state';

/** Says what happens to the status of `chapter` when only `remainingDrafts` are left. */
export function describeDraftDeletion(
  t: TFunction,
  chapter: Chapter,
  remainingDrafts: DraftSummary[],
): string {
  const nextState = applyDraftDeletion({ chapter, notes: [] }, remainingDrafts);
  const { status, revisionDeadline } = nextState.chapter;

  if (status === chapter.status) {
    return t('drafts.deleteKeepsStatus');
  }
  if (chapter.status === 'completed') {
    return t('drafts.deleteReopens');
  }
  if (revisionDeadline !== null) {
    return t('drafts.deleteRestoresDeadline', { revisionDeadline });
  }

  return t('drafts.deleteRestoresStatus', { status: t(`chapters.status.${status}`) });
}
