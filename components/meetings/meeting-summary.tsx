import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MeetingStatusBadge } from '@/components/meetings/meeting-status-badge';
import { Column, Row } from '@/components/ui/flex';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';
import type { Meeting } from '@/domain/meetings/meeting';
import { useMeetingFormat } from '@/hooks/meetings/use-meeting-format';
import { useDateFormat } from '@/hooks/use-date-format';
import { useNow } from '@/hooks/use-now';
import { joinMetadata } from '@/lib/format-text';
import { selectSummaryDateStyle } from '@/lib/meetings/summary-date-style';

interface MeetingSummaryProps {
  meeting: Meeting;
  /** Defaults to the agenda. */
  title?: string;
  hasStatus?: boolean;
  hasChevron?: boolean;
}

/** A meeting's date tile, title, time and venue. */
export function MeetingSummary({
  meeting,
  title,
  hasStatus,
  hasChevron,
}: MeetingSummaryProps): ReactNode {
  const { colors } = useTheme();
  const { formatTimestamp } = useDateFormat();
  const { formatTimeRange, formatVenue } = useMeetingFormat();
  const now = useNow();

  const dateStyle = selectSummaryDateStyle(meeting, now);

  return (
    <Row>
      <Column style={[styles.dateTile, { backgroundColor: colors.surfaceTinted }]}>
        <Text variant="overline" color="primary">
          {formatTimestamp(meeting.startAt, 'weekday')}
        </Text>
        <Text variant="detailTitle" color="primary">
          {formatTimestamp(meeting.startAt, 'dayOfMonth')}
        </Text>
      </Column>
      <Column fill gap="xxs" align="flex-start">
        <Text variant="cardTitle" numberOfLines={2}>
          {title ?? meeting.agenda}
        </Text>
        <Text variant="metadata" numberOfLines={3}>
          {joinMetadata(
            dateStyle && formatTimestamp(meeting.startAt, dateStyle),
            formatTimeRange(meeting),
            formatVenue(meeting),
          )}
        </Text>
        {hasStatus && <MeetingStatusBadge meeting={meeting} />}
      </Column>
      {hasChevron && <Icon name="chevron-forward" />}
    </Row>
  );
}

const styles = StyleSheet.create({
  dateTile: {
    alignItems: 'center',
    minWidth: SIZES.control,
    padding: SPACING.xs,
    borderRadius: RADII.control,
  },
});
