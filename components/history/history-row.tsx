import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EventIcon } from '@/components/history/event-icon';
import { Column, Row } from '@/components/ui/flex';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';
import type { ActivityEvent } from '@/domain/history/activity-event';
import { useDateFormat } from '@/hooks/use-date-format';
import { joinMetadata } from '@/lib/format-text';
import { openRecord } from '@/lib/notifications/record-route';
import { translateEvent } from '@/locales/translate-event';

interface HistoryRowProps {
  event: ActivityEvent;
  actorName: string;
  isFirstInDay: boolean;
  isLastInDay: boolean;
}

export const HistoryRow = memo(function HistoryRow({
  event,
  actorName,
  isFirstInDay,
  isLastInDay,
}: HistoryRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDayHeading, formatTimestamp } = useDateFormat();

  // The text of every other event that has a deadline already states it.
  const { revisionDeadline } = event.translationParams;
  const deadlineText =
    event.translationKey === 'chapterNeedsRevision' && t('history.due', { revisionDeadline });

  return (
    <>
      {isFirstInDay && (
        <Text role="heading" variant="overline" color="primary" style={styles.heading}>
          {formatDayHeading(event.at)}
        </Text>
      )}
      <Touchable onPress={() => openRecord(event)}>
        <Row align="stretch">
          <Column align="center">
            <EventIcon content={event} />
            {!isLastInDay && (
              <View style={[styles.connector, { backgroundColor: colors.divider }]} />
            )}
          </Column>
          <Column fill gap="xxs" style={styles.content}>
            <Text variant="cardTitle">{translateEvent(t, event)}</Text>
            {event.excerpt !== null && (
              <Text variant="metadata" color="foreground" numberOfLines={4}>
                {t('history.excerpt', { excerpt: event.excerpt })}
              </Text>
            )}
            <Text variant="metadata">
              {joinMetadata(actorName, formatTimestamp(event.at, 'time'), deadlineText)}
            </Text>
          </Column>
        </Row>
      </Touchable>
    </>
  );
});

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  content: { paddingBottom: SPACING.xxl },
  connector: {
    flex: 1,
    width: SPACING.xxs,
    marginVertical: SPACING.xs,
    borderRadius: RADII.round,
  },
});
