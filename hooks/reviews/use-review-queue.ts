import { useActiveChapters } from '@/hooks/chapters/use-chapters';
import { useSupervisions } from '@/hooks/supervisions/use-supervisions';
import { combineQueryStates, mapQueryState, type QueryState } from '@/lib/cache/live-query';
import { buildReviewQueue, type ReviewQueueEntry } from '@/lib/reviews/review-queue';

export function useReviewQueue(): QueryState<ReviewQueueEntry[]> {
  const state = combineQueryStates({
    chapters: useActiveChapters(),
    supervisions: useSupervisions(),
  });

  return mapQueryState(state, ({ chapters, supervisions }) =>
    buildReviewQueue(chapters, supervisions),
  );
}
