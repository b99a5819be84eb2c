import { MAX_REVIEW_NOTE_COUNT, reviewCommands } from '@/domain/reviews/review-commands';

const reviewSchema = reviewCommands.submitReview.input;
const note = { noteId: 'note-1', body: 'Cite a source.', isRevisionRequest: true };
const review = { chapterId: 'chapter-1', draftId: 'draft-1', notes: [note], resolvedNoteIds: [] };

function createNotes(noteCount) {
  return Array.from({ length: noteCount }, (_, index) => ({ ...note, noteId: `note-${index}` }));
}

it.each([
  ['a decision without a draft', { draftId: null, notes: [], status: 'completed' }],
  ['only resolved notes', { notes: [], resolvedNoteIds: ['note-0'] }],
  ['a body of 4000 characters', { notes: [{ ...note, body: 'a'.repeat(4000) }] }],
  ['the maximum number of notes', { notes: createNotes(MAX_REVIEW_NOTE_COUNT) }],
  ['a null decision', { status: null, revisionDeadline: null }],
  ['null note fields', { notes: [{ ...note, pageNumber: null, attachment: null }] }],
])('accepts %s', (_, changes) => {
  expect(reviewSchema.safeParse({ ...review, ...changes }).success).toBe(true);
});

it.each([
  ['an empty review', { notes: [] }, ''],
  ['needs_revision without a deadline', { status: 'needs_revision' }, 'revisionDeadline'],
  ['a status that is not a decision', { status: 'in_progress' }, 'status'],
  ['a note without a draft', { draftId: null }, 'draftId'],
  ['a duplicate noteId', { notes: [note, note] }, 'notes'],
  ['too many notes', { notes: createNotes(MAX_REVIEW_NOTE_COUNT + 1) }, 'notes'],
  ['a blank body', { notes: [{ ...note, body: ' \n' }] }, 'notes.0.body'],
  ['a body of 4001 characters', { notes: [{ ...note, body: 'a'.repeat(4001) }] }, 'notes.0.body'],
  ['pageNumber=0', { notes: [{ ...note, pageNumber: 0 }] }, 'notes.0.pageNumber'],
  ['pageNumber=1.5', { notes: [{ ...note, pageNumber: 1.5 }] }, 'notes.0.pageNumber'],
])('rejects %s', (_, changes, expectedPath) => {
  const { error } = reviewSchema.safeParse({ ...review, ...changes });

  expect(error.issues.map((issue) => issue.path.join('.'))).toEqual([expectedPath]);
});
