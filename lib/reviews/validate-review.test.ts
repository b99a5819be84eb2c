import { validateReview } from '@/lib/reviews/validate-review';
import { buildFormState } from '@/tests/support/review-form-state';

const NOW = Date.UTC(2027, 0, 11);

it.each([
  ['a decision with a blank note', { decision: 'completed', note: { body: ' \n' } }],
  ['a fixed note alone', { resolvedNoteIds: ['earlier'], note: { body: '' } }],
  ['emoji up to the limit', { note: { body: '😀'.repeat(2000) } }],
  ['a past deadline left from another decision', { decision: 'completed', revisionDeadline: 1 }],
])('accepts %s', (_, fields) => {
  expect(validateReview(buildFormState(fields), NOW)).toEqual({});
});

it.each([
  ['no decision', { decision: null }, { decision: 'reviews.errors.decisionMissing' }],
  ['an empty review', { note: { body: '' } }, { decision: 'reviews.errors.emptyReview' }],
  [
    'a revision with no deadline',
    { decision: 'needs_revision' },
    { revisionDeadline: 'reviews.errors.deadlineMissing' },
  ],
  [
    'a deadline that is not in the future',
    { decision: 'needs_revision', revisionDeadline: NOW },
    { revisionDeadline: 'reviews.errors.deadlinePassed' },
  ],
  [
    'a note one unit over the limit',
    { note: { body: `${'😀'.repeat(2000)}.` } },
    { 'notes.0.body': 'validation.tooLong:4000' },
  ],
  [
    'a page with no text',
    { note: { body: '', pageText: '4' } },
    { 'notes.0.body': 'validation.required' },
  ],
  [
    'a file with no text',
    { note: { body: '' }, attachments: { 'note-1': { isUploaded: true } } },
    { 'notes.0.body': 'validation.required' },
  ],
  [
    'an unfinished upload',
    { attachments: { 'note-1': { isUploaded: false } } },
    { 'attachments.note-1': 'reviews.errors.uploadPending' },
  ],
  ['a note with no draft', { draft: null }, { 'notes.0.body': 'reviews.errors.noteWithoutDraft' }],
])('refuses %s at its field', (_, fields, expectedErrors) => {
  expect(validateReview(buildFormState(fields), NOW)).toEqual(expectedErrors);
});
