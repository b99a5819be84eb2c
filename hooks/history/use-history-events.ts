import type { ActivityEvent } from '@/domain/history/activity-event';
import { useLiveQuery } from '@/hooks/use-live-query';
import { usePagedQuery, type PagedRecords } from '@/hooks/use-paged-query';
import { mergePages } from '@/lib/cache/query-pages';
import { getHistoryQuery, type HistoryFilter } from '@/lib/history/history-queries';

/** A filter shows its events from the unfiltered first page before its own query has any data. */
export function useHistoryEvents(
  supervisionId: string,
  filter: HistoryFilter,
): PagedRecords<ActivityEvent> {
  const unfilteredQuery = getHistoryQuery(supervisionId, 'all');
  const { data: latestEvents = [] } = useLiveQuery(unfilteredQuery);

  const hasOlderEvents = latestEvents.length === unfilteredQuery.limit;
  const query = hasOlderEvents ? getHistoryQuery(supervisionId, filter) : unfilteredQuery;
  const { state, pagination } = usePagedQuery(query);

  const events = mergePages(query, [latestEvents, state.data ?? []]).filter(
    ({ type }) => filter === 'all' || type === filter,
  );

  const isReady = state.status === 'ready' || events.length > 0;
  return { state: isReady ? { status: 'ready', data: events } : state, pagination };
}
