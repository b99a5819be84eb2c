import type { Chapter } from '@/domain/chapters/chapter';

export function countCompletedChapters(chapters: Chapter[]): number {
  return chapters.filter((chapter) => chapter.status === 'completed').length;
}

export function calculateProgressPercent(chapters: Chapter[]): number {
  if (chapters.length === 0) {
    return 0;
  }

  // Dividing first loses precision: 29 / 50 * 100 is 57.99999999999999.
  return Math.floor((countCompletedChapters(chapters) * 100) / chapters.length);
}
