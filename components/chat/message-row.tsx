import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DraftReference } from '@/components/chat/draft-reference';
import { FailedMessageActions } from '@/components/chat/failed-message-actions';
import { MessageStatusLabel } from '@/components/chat/message-status-label';
import { MessageText } from '@/components/chat/message-text';
import { Column, Row } from '@/components/ui/flex';
import { Text } from '@/components/ui/text';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';
import type { SupervisionStatus } from '@/domain/supervisions/supervision';
import { getMessageStatus, type ThreadMessage } from '@/lib/chat/thread-items';
import { formatDate } from '@/locales/format-date';
import type { Locale } from '@/locales/locale';

const MAX_BUBBLE_WIDTH = '82%';

interface MessageRowProps {
  message: ThreadMessage;
  locale: Locale;
  isOwnMessage: boolean;
  supervisionStatus: SupervisionStatus;
}

export const MessageRow = memo(function MessageRow({
  message,
  locale,
  isOwnMessage,
  supervisionStatus,
}: MessageRowProps): ReactNode {
  const { colors } = useTheme();

  const senderStyle = isOwnMessage
    ? [styles.ownBubble, { backgroundColor: colors.surfaceTinted }]
    : [styles.receivedBubble, { backgroundColor: colors.surface, borderColor: colors.divider }];

  return (
    <Column align={isOwnMessage ? 'flex-end' : 'flex-start'} style={styles.row}>
      <Column
        gap="xs"
        style={[styles.bubble, senderStyle, message.draftRef !== null && styles.wideBubble]}
      >
        {message.body !== '' && <MessageText body={message.body} />}
        {message.draftRef !== null && (
          <DraftReference
            supervisionId={message.supervisionId}
            supervisionStatus={supervisionStatus}
            draftId={message.draftRef}
          />
        )}
        <Row gap="xs" justify="flex-end" wrap>
          {'sentAt' in message && (
            <Text variant="label" color="foregroundMuted">
              {formatDate(message.sentAt, 'time', locale)}
            </Text>
          )}
          {isOwnMessage && <MessageStatusLabel status={getMessageStatus(message)} />}
        </Row>
      </Column>
      {'status' in message && message.status === 'failed' && (
        <FailedMessageActions message={message} supervisionStatus={supervisionStatus} />
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  bubble: {
    maxWidth: MAX_BUBBLE_WIDTH,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
  },
  ownBubble: { borderBottomRightRadius: RADII.small },
  receivedBubble: { borderBottomLeftRadius: RADII.small, borderWidth: SIZES.border },
  wideBubble: { width: MAX_BUBBLE_WIDTH },
});
