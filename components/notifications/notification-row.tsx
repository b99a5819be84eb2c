import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EventIcon } from '@/components/history/event-icon';
import { Column, Row } from '@/components/ui/flex';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';
import type { Notification } from '@/domain/notifications/notification';
import { useOpenNotification } from '@/hooks/notifications/use-open-notification';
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
  const openNotification = useOpenNotification();

  const text = translateEvent(t, notification);
  const time = formatDayAndTime(notification.createdAt);
  const { counterpartName } = notification;

  return (
    <Touchable
      aria-label={joinMetadata(isUnread && t('notifications.unread'), text, counterpartName, time)}
      style={styles.row}
      onPress={() =>
        isUnread ? openNotification(notification.id, notification) : openRecord(notification)
      }
    >
      <Row>
        <Row fill align="flex-start">
          <EventIcon content={notification} />
          <Column fill gap="xxs">
            <Text variant={isUnread ? 'bodyStrong' : 'body'}>{text}</Text>
            <Row gap="none" wrap>
              <Text variant="metadata" color="foreground" style={styles.name}>
                {counterpartName}
              </Text>
              <Text variant="metadata">{time}</Text>
            </Row>
          </Column>
        </Row>
        {isUnread && <Icon name="ellipse" size="xs" color="primary" />}
      </Row>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  name: { marginRight: SPACING.sm },
});
