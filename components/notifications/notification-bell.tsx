import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconAction } from '@/components/ui/icon-action';
import { useUnreadNotificationCount } from '@/hooks/notifications/use-notification-read-state';
import { useLiveQuery } from '@/hooks/use-live-query';
import { NOTIFICATIONS_QUERY } from '@/lib/notifications/notification-queries';

export function NotificationBell(): ReactNode {
  const { t } = useTranslation();
  const unreadCount = useUnreadNotificationCount();

  // Caches the list's first page, so that what the badge announces can be opened offline.
  useLiveQuery(NOTIFICATIONS_QUERY);

  return (
    <IconAction
      icon="notifications-outline"
      label={t('notifications.title')}
      unreadCount={unreadCount}
      onPress={() => router.navigate('/notifications')}
    />
  );
}
