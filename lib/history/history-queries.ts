import type { ActivityType } from '@/domain/history/activity-event';
import type { PagedQuery } from '@/lib/cache/query-pages';

export type HistoryFilter = ActivityType | 'all';

export function getHistoryQuery(
  supervisionId: string,
  filter: HistoryFilter,
): PagedQuery<'activityEvents'> {
  const filters: PagedQuery<'activityEvents'>['filters'] = [['supervisionId', '==', supervisionId]];
  if (filter !== 'all') {
    filters.push(['type', '==', filter]);
  }

  return { collection: 'activityEvents', filters, newestFirstBy: 'at', limit: 30 };
}
