import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EventSkeleton } from '@/components/history/event-skeleton';
import { NotificationRow } from '@/components/notifications/notification-row';
import { UnreadSummary } from '@/components/notifications/unread-summary';
import { Divider } from '@/components/ui/divider';
import { Placeholder } from '@/components/ui/placeholder';
import { QueryFallback } from '@/components/ui/query-fallback';
import { RecordList } from '@/components/ui/record-list';
import { ScrollContent } from '@/components/ui/scroll-content';
import { useIsNotificationUnread } from '@/hooks/notifications/use-notification-read-state';
import { usePagedQuery } from '@/hooks/use-paged-query';
import { NOTIFICATIONS_QUERY } from '@/lib/notifications/notification-queries';

export function NotificationList(): ReactNode {
  const { t } = useTranslation();
  const { state, pagination } = usePagedQuery(NOTIFICATIONS_QUERY);
  const isUnread = useIsNotificationUnread();

  if (state.status !== 'ready') {
    return (
      <ScrollContent>
        <QueryFallback status={state.status} skeleton={<EventSkeleton />} />
      </ScrollContent>
    );
  }

  return (
    <RecordList
      data={state.data}
      pagination={pagination}
      renderItem={({ item }) => <NotificationRow notification={item} isUnread={isUnread(item)} />}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={state.data.length > 0 ? UnreadSummary : null}
      ListEmptyComponent={
        <Placeholder
          icon="notifications-outline"
          title={t('notifications.emptyTitle')}
          message={t('notifications.emptyMessage')}
        />
      }
    />
  );
}
