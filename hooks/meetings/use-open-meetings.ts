import type { Meeting } from '@/domain/meetings/meeting';
import { useLiveQuery } from '@/hooks/use-live-query';
import { mapQueryState, type QueryState } from '@/lib/cache/live-query';
import { filterBySupervision } from '@/lib/meetings/filter-by-supervision';
import { OPEN_MEETINGS_QUERY } from '@/lib/meetings/meeting-queries';

/** The requested and approved meetings of one supervision or, by default, of all. Unordered. */
export function useOpenMeetings(supervisionId?: string): QueryState<Meeting[]> {
  return mapQueryState(useLiveQuery(OPEN_MEETINGS_QUERY), (meetings) =>
    filterBySupervision(meetings, supervisionId),
  );
}
