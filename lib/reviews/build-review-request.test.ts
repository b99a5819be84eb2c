import { buildReviewRequest } from '@/lib/reviews/build-review-request';
import { buildFormState } from '@/tests/support/review-form-state';

const DELIVERED_NOTE = {
  id: 'note-1',
  body: 'Cite a source.',
  isRevisionRequest: true,
  pageNumber: null,
};

function buildRequest(fields, serverNotes = []) {
  return buildReviewRequest('chapter-1', buildFormState(fields), serverNotes);
}

it('omits a deadline that was chosen for another decision', () => {
  const { input } = buildRequest({ decision: 'completed', revisionDeadline: 1 });

  expect(input).toMatchObject({ status: 'completed', revisionDeadline: null });
});

it('keeps the idempotencyKey after the notes have been delivered', () => {
  const firstRequest = buildRequest({ decision: 'completed' });

  const retry = buildRequest({ decision: 'completed' }, [DELIVERED_NOTE]);

  expect(retry.idempotencyKey).toBe(firstRequest.idempotencyKey);
});

it.each([{ decision: 'completed' }, { note: { pageText: '4' } }, { reviewId: 'review-2' }])(
  'changes the idempotencyKey with %j',
  (fields) => {
    expect(buildRequest(fields).idempotencyKey).not.toBe(buildRequest({}).idempotencyKey);
  },
);

it('sends a changed decision without the delivered note', () => {
  const { input } = buildRequest({ decision: 'completed' }, [DELIVERED_NOTE]);

  expect(input).toMatchObject({ status: 'completed', notes: [] });
});

it('sends a note that was edited after its delivery under another id', () => {
  const { input } = buildRequest({ note: { body: 'Cite two sources.' } }, [DELIVERED_NOTE]);

  expect(input.notes).toMatchObject([{ noteId: 'note-1-edited', body: 'Cite two sources.' }]);
});

it('returns null when the server holds the whole review', () => {
  expect(buildRequest({}, [DELIVERED_NOTE])).toBeNull();
});
