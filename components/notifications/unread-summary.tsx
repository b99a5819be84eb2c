import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { CountBadge } from '@/components/ui/count-badge';
import { Row } from '@/components/ui/flex';
import { Text } from '@/components/ui/text';
import { SIZES } from '@/constants/theme';
import {
  useMarkAllNotificationsRead,
  useUnreadNotificationCount,
} from '@/hooks/notifications/use-notification-read-state';

/** Keeps its height without the button, so that marking all read moves no row. */
export function UnreadSummary(): ReactNode {
  const { t } = useTranslation();
  const unreadCount = useUnreadNotificationCount();
  const markAllRead = useMarkAllNotificationsRead();

  return (
    <Row gap="none" justify="space-between" wrap>
      <Row gap="sm" style={{ minHeight: SIZES.touchTarget }}>
        <Text variant="metadata">
          {unreadCount > 0 ? t('notifications.unread') : t('notifications.allRead')}
        </Text>
        <CountBadge count={unreadCount} />
      </Row>
      {unreadCount > 0 && (
        <Button
          variant="text"
          icon="checkmark-done"
          label={t('notifications.markAllRead')}
          isBusy={markAllRead.isPending}
          onPress={markAllRead.runAction}
        />
      )}
    </Row>
  );
}
