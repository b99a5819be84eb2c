import { useActiveChapters } from '@/hooks/chapters/use-chapters';

/** The number of drafts that await review, across the active supervisions. */
export function useReviewCount(): number {
  const chapters = useActiveChapters().data ?? [];
  return chapters.filter((chapter) => chapter.unreviewedDraft !== null).length;
}
