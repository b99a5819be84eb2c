import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EventIcon } from '@/components/history/event-icon';
import { Column, Row } from '@/components/ui/flex';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';
import type { Notification } from '@/domain/notifications/notification';
import { useMarkNotificationRead } from '@/hooks/notifications/use-notification-read-state';
import { useDateFormat } from '@/hooks/use-date-format';
import { joinMetadata } from '@/lib/format-text';
import { openRecord } from '@/lib/notifications/record-route';
import { translateEvent } from '@/locales/translate-event';

interface NotificationRowProps {
  notification: Notification;
  isUnread: boolean;
}

export const NotificationRow = memo(function NotificationRow({
  notification,
  isUnread,
}: NotificationRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDateFormat();
  const markNotificationRead = useMarkNotificationRead();

  const text = translateEvent(t, notification);
  const metadata = joinMetadata(
    notification.counterpartName,
    formatDayAndTime(notification.createdAt),
  );

  function openNotification(): void {
    if (isUnread) {
      markNotificationRead(notification.id);
    }
    openRecord(notification);
  }

  return (
    <Touchable
      aria-label={joinMetadata(isUnread && t('notifications.unread'), text, metadata)}
      style={{ paddingVertical: SPACING.md }}
      onPress={openNotification}
    >
      <Row>
        <Row fill align="flex-start">
          <EventIcon content={notification} />
          <Column fill gap="xxs">
            <Text variant={isUnread ? 'bodyStrong' : 'body'}>{text}</Text>
            <Text variant="metadata">{metadata}</Text>
          </Column>
        </Row>
        {isUnread && <Icon name="ellipse" size="xs" color="primary" />}
      </Row>
    </Touchable>
  );
});
