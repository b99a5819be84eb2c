import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MessageStatusLabel } from '@/components/chat/message-status-label';
import { SupervisionStatusBadge } from '@/components/supervisions/supervision-status-badge';
import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { CountBadge } from '@/components/ui/count-badge';
import { Column, Row } from '@/components/ui/flex';
import { Text } from '@/components/ui/text';
import type { Supervision } from '@/domain/supervisions/supervision';
import { useLocale } from '@/hooks/use-locale';
import { useNow } from '@/hooks/use-now';
import { formatThreadExcerpt, formatThreadTime } from '@/lib/chat/format-thread';
import type { QueuedMessage } from '@/lib/chat/queued-message';

interface ThreadCardProps {
  supervision: Supervision;
  /** The thread's newest message that the server does not have yet. */
  queuedMessage: QueuedMessage | undefined;
  unreadCount: number;
}

export const ThreadCard = memo(function ThreadCard({
  supervision,
  queuedMessage,
  unreadCount,
}: ThreadCardProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const now = useNow();
  const { id, studentName, status, lastMessage } = supervision;

  return (
    <Card onPress={() => router.navigate(`/supervisions/${id}/chat`)}>
      <Row>
        <Avatar fullName={studentName} />
        <Column fill gap="xxs">
          <Text variant="cardTitle">{studentName}</Text>
          <Text
            variant={unreadCount > 0 ? 'bodyStrong' : 'body'}
            color={unreadCount > 0 ? 'foreground' : 'foregroundMuted'}
            numberOfLines={1}
          >
            {formatThreadExcerpt(t, supervision, queuedMessage)}
          </Text>
        </Column>
        <Column gap="xs" align="flex-end">
          {lastMessage && !queuedMessage && (
            <Text variant="label" color="foregroundMuted">
              {formatThreadTime(lastMessage.sentAt, now, locale)}
            </Text>
          )}
          {queuedMessage && <MessageStatusLabel status={queuedMessage.status} />}
          {unreadCount > 0 && (
            <View role="img" aria-label={t('chat.unreadCount', { unreadCount })}>
              <CountBadge count={unreadCount} />
            </View>
          )}
          {status !== 'active' && <SupervisionStatusBadge status={status} />}
        </Column>
      </Row>
    </Card>
  );
});
