import { createBlankNote, createReviewFormState } from '@/lib/reviews/review-form-state';

/** A valid review with one note, whose id is `note-1`. `note` replaces fields of that note. */
export function buildFormState({ note, ...fields } = {}) {
  return {
    ...createReviewFormState({ id: 'draft-1', version: 1 }, () => 'review-1'),
    notes: [{ ...createBlankNote('note-1'), body: 'Cite a source.', ...note }],
    decision: 'notes_only',
    ...fields,
  };
}
