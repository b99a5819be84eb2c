import type { Chapter, Decision, DraftSummary } from '@/domain/chapters/chapter';
import { deriveChapterStatus, hasNewerDraft } from '@/domain/chapters/chapter-status';
import { isUnresolvedRevisionNote, type Note } from '@/domain/reviews/note';

/** The records that an upload, a deletion or a review changes together. */
export interface ReviewState {
  chapter: Chapter;
  /** Includes every unresolved revision note of the chapter. */
  notes: Note[];
}

export interface Review {
  newNotes: Note[];
  resolvedNoteIds: string[];
  decision: Omit<Decision, 'draftId' | 'draftVersion'> | null;
}

function isPendingReview(note: Note, chapter: Chapter): boolean {
  const lastCheckedVersion = Math.max(note.draftVersion, chapter.lastDecision?.draftVersion ?? 0);
  return isUnresolvedRevisionNote(note) && hasNewerDraft(chapter, lastCheckedVersion);
}

/** Recomputes each field that depends on the newest draft, the decisions and the notes. */
function deriveReviewState(chapter: Chapter, notes: Note[]): ReviewState {
  const { newestDraft, lastDecision, decidedVersions } = chapter;
  const status = deriveChapterStatus(chapter);
  const revisionRequest = status === 'needs_revision' ? lastDecision : null;
  const isAwaitingReview = newestDraft !== null && !decidedVersions.includes(newestDraft.version);

  const derivedNotes = notes.map((note) => ({
    ...note,
    pendingReview: isPendingReview(note, chapter),
  }));
  const unresolvedNotes = derivedNotes.filter(isUnresolvedRevisionNote);

  return {
    chapter: {
      ...chapter,
      status,
      revisionDeadline: revisionRequest?.revisionDeadline ?? null,
      unreviewedDraft: isAwaitingReview ? newestDraft : null,
      openNoteCount: unresolvedNotes.filter((note) => !note.pendingReview).length,
      pendingNoteCount: unresolvedNotes.filter((note) => note.pendingReview).length,
    },
    notes: derivedNotes,
  };
}

function summarizeDraft(draft: DraftSummary): DraftSummary {
  const { id, version, mimeType, sizeBytes, uploadedAt } = draft;
  return { id, version, mimeType, sizeBytes, uploadedAt };
}

function recordDecision(chapter: Chapter, decision: NonNullable<Review['decision']>): Chapter {
  const { newestDraft, unreviewedDraft, decidedVersions } = chapter;

  return {
    ...chapter,
    lastDecision: {
      ...decision,
      draftId: newestDraft?.id ?? null,
      draftVersion: newestDraft?.version ?? null,
    },
    decidedVersions: unreviewedDraft
      ? [...decidedVersions, unreviewedDraft.version]
      : decidedVersions,
  };
}

/** `draft.version` must be the chapter's `nextDraftVersion`. */
export function applyUpload({ chapter, notes }: ReviewState, draft: DraftSummary): ReviewState {
  return deriveReviewState(
    { ...chapter, newestDraft: summarizeDraft(draft), nextDraftVersion: draft.version + 1 },
    notes,
  );
}

export function applyDraftDeletion(
  { chapter, notes }: ReviewState,
  remainingDrafts: DraftSummary[],
): ReviewState {
  const [newestDraft] = [...remainingDrafts].sort((left, right) => right.version - left.version);

  return deriveReviewState(
    { ...chapter, newestDraft: newestDraft ? summarizeDraft(newestDraft) : null },
    notes,
  );
}

export function applyReview(
  { chapter, notes }: ReviewState,
  { newNotes, resolvedNoteIds, decision }: Review,
): ReviewState {
  const reviewedNotes = [...notes, ...newNotes].map((note) => {
    const isFixed = decision?.status === 'completed' || resolvedNoteIds.includes(note.id);
    return note.isRevisionRequest && isFixed ? { ...note, resolved: true } : note;
  });

  return deriveReviewState(decision ? recordDecision(chapter, decision) : chapter, reviewedNotes);
}

export function applyNoteDeletion({ chapter, notes }: ReviewState, noteId: string): ReviewState {
  const remainingNotes = notes.filter((note) => note.id !== noteId);
  return deriveReviewState(chapter, remainingNotes);
}
