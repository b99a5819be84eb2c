import type { Chapter, ChapterStatus } from '@/domain/chapters/chapter';

/** The fields of a chapter that has had no draft and no review. */
export const INITIAL_CHAPTER_STATE = {
  status: 'not_started',
  revisionDeadline: null,
  nextDraftVersion: 1,
  newestDraft: null,
  unreviewedDraft: null,
  lastDecision: null,
  decidedVersions: [],
  openNoteCount: 0,
  pendingNoteCount: 0,
} satisfies Partial<Chapter>;

/** Every draft is newer than a null `version`. */
export function hasNewerDraft({ newestDraft }: Chapter, version: number | null): boolean {
  return newestDraft !== null && newestDraft.version > (version ?? 0);
}

function isLastDecisionInEffect(chapter: Chapter): boolean {
  const decidedVersion = chapter.lastDecision?.draftVersion ?? null;

  // An approval holds for one version. A revision request also outlasts the deletion of its
  // version, so that the student cannot remove a deadline.
  return chapter.lastDecision?.status === 'completed'
    ? decidedVersion === (chapter.newestDraft?.version ?? null)
    : !hasNewerDraft(chapter, decidedVersion);
}

/** The status depends on `newestDraft` and `lastDecision` alone. */
export function deriveChapterStatus(chapter: Chapter): ChapterStatus {
  if (chapter.lastDecision && isLastDecisionInEffect(chapter)) {
    return chapter.lastDecision.status;
  }

  return chapter.newestDraft ? 'in_progress' : 'not_started';
}
