import type { Chapter } from '@/domain/chapters/chapter';
import type { Supervision } from '@/domain/supervisions/supervision';
import { useLiveQuery } from '@/hooks/use-live-query';
import { mapQueryState, type QueryState } from '@/lib/cache/live-query';
import { ACTIVE_CHAPTERS_QUERY } from '@/lib/chapters/chapter-queries';
import { getSupervisionRecordsQuery } from '@/lib/supervisions/supervision-queries';

/** The chapters of every active supervision, unordered. */
export function useActiveChapters(): QueryState<Chapter[]> {
  return useLiveQuery(ACTIVE_CHAPTERS_QUERY);
}

/** The chapters of `supervision`, in order. */
export function useChapters(
  supervision: Pick<Supervision, 'id' | 'status'>,
): QueryState<Chapter[]> {
  const state = useLiveQuery(
    supervision.status === 'active'
      ? ACTIVE_CHAPTERS_QUERY
      : getSupervisionRecordsQuery('chapters', supervision.id),
  );

  return mapQueryState(state, (chapters) =>
    chapters
      .filter((chapter) => chapter.supervisionId === supervision.id)
      .sort((a, b) => a.order - b.order),
  );
}
