import { buildReviewQueue, getWaitVariant } from '@/lib/reviews/review-queue';

it('lists the unreviewed drafts, longest wait first', () => {
  const chapters = [
    { id: 'newer', supervisionId: 'ayu', unreviewedDraft: { uploadedAt: 2 } },
    { id: 'reviewed', supervisionId: 'ayu', unreviewedDraft: null },
    { id: 'older', supervisionId: 'made', unreviewedDraft: { uploadedAt: 1 } },
  ];
  const supervisions = [
    { id: 'ayu', studentName: 'Ayu' },
    { id: 'made', studentName: 'Made' },
  ];

  expect(buildReviewQueue(chapters, supervisions)).toMatchObject([
    { id: 'older', studentName: 'Made' },
    { id: 'newer', studentName: 'Ayu' },
  ]);
});

it.each([
  [2, 'neutral'],
  [3, 'warning'],
  [6, 'warning'],
  [7, 'danger'],
])('marks a wait of %i days as %s', (waitDayCount, expectedVariant) => {
  expect(getWaitVariant(waitDayCount)).toBe(expectedVariant);
});
