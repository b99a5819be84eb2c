import { z } from 'zod';

import { encodeFieldError } from '@/domain/field-error';
import { MAX_PAGE_NUMBER, noteBodySchema } from '@/domain/reviews/review-commands';
import { isBlankText } from '@/domain/text';
import { parsePageNumber } from '@/lib/reviews/parse-page-number';
import {
  hasNoteChanges,
  isBlankNote,
  type ReviewFormState,
  type UnsentAttachment,
} from '@/lib/reviews/review-form-state';

/** A value from `encodeFieldError`, or undefined for a valid field. */
type FieldResult = string | undefined;

function validateBody(body: string, { draft }: ReviewFormState): FieldResult {
  return draft
    ? noteBodySchema.safeParse(body).error?.issues[0]?.message
    : encodeFieldError('reviews.errors.noteWithoutDraft');
}

function validatePageText(pageText: string): FieldResult {
  const isValid = isBlankText(pageText) || parsePageNumber(pageText) !== null;
  return isValid ? undefined : encodeFieldError('reviews.errors.pageNumber', MAX_PAGE_NUMBER);
}

function validateAttachment(attachment: UnsentAttachment | null = null): FieldResult {
  const isValid = attachment === null || attachment.isUploaded;
  return isValid ? undefined : encodeFieldError('reviews.errors.uploadPending');
}

function validateDecision(state: ReviewFormState): FieldResult {
  if (state.decision === null) {
    return encodeFieldError('reviews.errors.decisionMissing');
  }

  const isEmpty = state.decision === 'notes_only' && !hasNoteChanges(state);
  return isEmpty ? encodeFieldError('reviews.errors.emptyReview') : undefined;
}

function validateDeadline(
  { decision, revisionDeadline }: ReviewFormState,
  now: number,
): FieldResult {
  if (decision !== 'needs_revision') {
    return undefined;
  }
  if (revisionDeadline === null) {
    return encodeFieldError('reviews.errors.deadlineMissing');
  }

  return revisionDeadline > now ? undefined : encodeFieldError('reviews.errors.deadlinePassed');
}

/** Returns the result of each field, by its path in the form. */
export function validateReview(state: ReviewFormState, now: number): Record<string, FieldResult> {
  const results: Record<string, FieldResult> = {
    decision: validateDecision(state),
    revisionDeadline: validateDeadline(state, now),
  };

  for (const [index, note] of state.notes.entries()) {
    if (!isBlankNote(note, state)) {
      results[`notes.${index}.body`] = validateBody(note.body, state);
      results[`notes.${index}.pageText`] = validatePageText(note.pageText);
      results[`attachments.${note.noteId}`] = validateAttachment(state.attachments[note.noteId]);
    }
  }

  return results;
}

export const reviewFormSchema = z.custom<ReviewFormState>().superRefine((state, context) => {
  for (const [path, message] of Object.entries(validateReview(state, Date.now()))) {
    if (message !== undefined) {
      context.addIssue({ code: 'custom', path: path.split('.'), message });
    }
  }
});
