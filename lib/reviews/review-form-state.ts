import type { Decision, DraftSummary } from '@/domain/chapters/chapter';
import { UPLOAD_TTL_MS } from '@/domain/files/file-store';
import { isBlankText } from '@/domain/text';

export type ReviewDecision = 'notes_only' | Decision['status'];

export interface UnsentNote {
  noteId: string;
  body: string;
  isRevisionRequest: boolean;
  pageText: string;
}

export interface UnsentAttachment {
  fileName: string;
  mimeType: string | null;
  sizeBytes: number;
  pickedAt: number;
  isUploaded: boolean;
}

/** The review form's values. They are stored on the phone, so later releases must read this shape. */
export interface ReviewFormState {
  /** The random part of the idempotency key. */
  reviewId: string;
  /** The version that the review is written for, or null if the chapter had none. */
  draft: Pick<DraftSummary, 'id' | 'version'> | null;
  resolvedNoteIds: string[];
  /** The last one is the note being typed. */
  notes: UnsentNote[];
  /** By noteId, because a note's index can change while its file uploads. */
  attachments: Record<string, UnsentAttachment | null>;
  decision: ReviewDecision | null;
  revisionDeadline: number | null;
}

export function createBlankNote(noteId: string): UnsentNote {
  return { noteId, body: '', isRevisionRequest: true, pageText: '' };
}

export function getDraftReference(draft: DraftSummary | null): ReviewFormState['draft'] {
  return draft && { id: draft.id, version: draft.version };
}

export function createReviewFormState(
  draft: DraftSummary | null,
  generateId: () => string,
): ReviewFormState {
  return {
    reviewId: generateId(),
    draft: getDraftReference(draft),
    resolvedNoteIds: [],
    notes: [createBlankNote(generateId())],
    attachments: {},
    decision: null,
    revisionDeadline: null,
  };
}

/** A blank note is neither validated nor sent. */
export function isBlankNote(note: UnsentNote, { attachments }: ReviewFormState): boolean {
  return isBlankText(note.body) && isBlankText(note.pageText) && !attachments[note.noteId];
}

export function hasNoteChanges(state: ReviewFormState): boolean {
  return state.resolvedNoteIds.length > 0 || state.notes.some((note) => !isBlankNote(note, state));
}

export function isBlankReview(state: ReviewFormState): boolean {
  return state.decision === null && !hasNoteChanges(state);
}

export function isAttachmentExpired({ pickedAt }: UnsentAttachment, now: number): boolean {
  return now - pickedAt >= UPLOAD_TTL_MS;
}
