import { INITIAL_CHAPTER_STATE } from '@/domain/chapters/chapter-status';
import { applyReview, applyUpload } from '@/domain/reviews/review-state';
import { describeDraftDeletion } from '@/lib/drafts/describe-draft-deletion';
import { createI18n } from '@/locales/create-i18n';

const { t } = createI18n('en');
const firstDraft = { id: 'first', version: 1 };
const secondDraft = { id: 'second', version: 2 };
const uploadedState = applyUpload({ chapter: INITIAL_CHAPTER_STATE, notes: [] }, firstDraft);

function createDecidedState(status, revisionDeadline = null) {
  const decision = { status, revisionDeadline };
  return applyReview(uploadedState, { newNotes: [], resolvedNoteIds: [], decision });
}

it('says that deleting the only version restores Not started', () => {
  expect(describeDraftDeletion(t, uploadedState.chapter, [])).toMatch(/back to Not started/);
});

it('says that deleting an older version keeps the status', () => {
  const { chapter } = applyUpload(uploadedState, secondDraft);

  expect(describeDraftDeletion(t, chapter, [secondDraft])).toMatch(/stays the same/);
});

it('says that deleting the approved version reopens the chapter', () => {
  const { chapter } = createDecidedState('completed');

  expect(describeDraftDeletion(t, chapter, [])).toMatch(/no longer be completed/);
});

it('names the deadline that deleting the undecided version restores', () => {
  const decidedState = createDecidedState('needs_revision', Date.parse('2027-01-14T23:59'));
  const { chapter } = applyUpload(decidedState, secondDraft);

  expect(describeDraftDeletion(t, chapter, [firstDraft])).toMatch(/due Thu 14 Jan, 23:59/);
});
