import type { CommandRequest } from '@/domain/commands/command-definitions';
import type { Note } from '@/domain/reviews/note';
import { noteBodySchema, type ReviewNote } from '@/domain/reviews/review-commands';
import { deriveIdempotencyKey } from '@/lib/reviews/derive-idempotency-key';
import { parsePageNumber } from '@/lib/reviews/parse-page-number';
import { isBlankNote, type ReviewFormState } from '@/lib/reviews/review-form-state';

function listReviewNotes(state: ReviewFormState): ReviewNote[] {
  return state.notes
    .filter((note) => !isBlankNote(note, state))
    .map(({ noteId, body, isRevisionRequest, pageText }) => {
      const file = state.attachments[noteId];

      return {
        noteId,
        body: noteBodySchema.parse(body),
        isRevisionRequest,
        pageNumber: parsePageNumber(pageText),
        attachment: file ? { fileName: file.fileName, mimeType: file.mimeType } : null,
      };
    });
}

/**
 * After a lost response the server can already hold `note`. Returns null if it does, or a new note
 * if the form's copy has been edited since.
 */
function getUndeliveredNote(note: ReviewNote, serverNotes: Note[]): ReviewNote | null {
  const deliveredNote = serverNotes.find(({ id }) => id === note.noteId);
  if (!deliveredNote) {
    return note;
  }

  const isUnchanged =
    deliveredNote.body === note.body &&
    deliveredNote.pageNumber === note.pageNumber &&
    deliveredNote.isRevisionRequest === note.isRevisionRequest;
  if (isUnchanged) {
    return null;
  }

  const editedNote = { ...note, noteId: `${note.noteId}-edited`, attachment: null };
  return getUndeliveredNote(editedNote, serverNotes);
}

/**
 * `state` must be valid. Equal content gives an equal idempotencyKey, also after a restart.
 * Returns null if `serverNotes` already holds everything in the review.
 */
export function buildReviewRequest(
  chapterId: string,
  state: ReviewFormState,
  serverNotes: Note[],
): CommandRequest<'submitReview'> | null {
  const { reviewId, draft, resolvedNoteIds, decision, revisionDeadline } = state;
  const review = {
    chapterId,
    draftId: draft?.id ?? null,
    notes: listReviewNotes(state),
    resolvedNoteIds,
    status: decision === 'notes_only' ? null : decision,
    revisionDeadline: decision === 'needs_revision' ? revisionDeadline : null,
  };

  const notes = review.notes.flatMap((note) => getUndeliveredNote(note, serverNotes) ?? []);
  if (review.status === null && notes.length === 0 && resolvedNoteIds.length === 0) {
    return null;
  }

  return {
    commandName: 'submitReview',
    idempotencyKey: deriveIdempotencyKey(reviewId, review),
    input: { ...review, notes },
  };
}
