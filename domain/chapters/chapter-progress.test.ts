import { calculateProgressPercent } from '@/domain/chapters/chapter-progress';

it.each([
  [0, 0, 0],
  [1, 4, 25],
  [2, 3, 66],
  [29, 50, 58],
  [5, 5, 100],
])('gives %i of %i chapters as %i percent', (completedCount, chapterCount, expectedPercent) => {
  const chapters = Array.from({ length: chapterCount }, (_, index) => ({
    status: index < completedCount ? 'completed' : 'needs_revision',
  }));

  expect(calculateProgressPercent(chapters)).toBe(expectedPercent);
});
