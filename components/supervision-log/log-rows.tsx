import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LogEntryControl } from '@/components/supervision-log/log-entry-control';
import { Divider } from '@/components/ui/divider';
import { Column, Row } from '@/components/ui/flex';
import { LogoMark } from '@/components/ui/logo-mark';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACING, TILE_SIZES } from '@/constants/theme';
import type { Meeting } from '@/domain/meetings/meeting';
import type { LogEntry } from '@/domain/supervision-log/log-entry';
import type { Supervision } from '@/domain/supervisions/supervision';
import { useDateFormat } from '@/hooks/use-date-format';
import { joinMetadata } from '@/lib/format-text';
import { openMeeting } from '@/lib/meetings/meeting-navigation';

interface RowSummaryProps {
  topic: string;
  heldAt: number;
  detail: string | null;
}

interface LogEntryRowProps {
  logEntry: LogEntry;
  rowNumber: number;
}

interface UnsignedMeetingRowProps {
  meeting: Meeting;
  supervision: Supervision;
}

function RowSummary({ topic, heldAt, detail }: RowSummaryProps): ReactNode {
  const { formatTimestamp } = useDateFormat();

  return (
    <Column gap="xxs" style={styles.summary}>
      <Text variant="cardTitle" numberOfLines={2}>
        {topic}
      </Text>
      <Text variant="metadata" numberOfLines={2}>
        {joinMetadata(formatTimestamp(heldAt, 'dateYear'), detail)}
      </Text>
    </Column>
  );
}

export const LogEntryRow = memo(function LogEntryRow({
  logEntry,
  rowNumber,
}: LogEntryRowProps): ReactNode {
  const { id, supervisionId, topic, heldAt, advice } = logEntry;

  return (
    <>
      <Touchable onPress={() => router.navigate(`/supervisions/${supervisionId}/log/${id}`)}>
        <Row gap="sm">
          <Text variant="bodyStrong" color="foregroundMuted" style={styles.rowNumber}>
            {rowNumber}
          </Text>
          <Column fill>
            <RowSummary topic={topic} heldAt={heldAt} detail={advice} />
          </Column>
          <LogoMark size={TILE_SIZES.sm} color="primary" />
        </Row>
      </Touchable>
      <Divider />
    </>
  );
});

export const UnsignedMeetingRow = memo(function UnsignedMeetingRow({
  meeting,
  supervision,
}: UnsignedMeetingRowProps): ReactNode {
  const { t } = useTranslation();
  const { agenda, startAt, mode } = meeting;

  return (
    <>
      <Row gap="sm">
        <Column fill>
          <Touchable onPress={() => openMeeting(meeting)}>
            <RowSummary topic={agenda} heldAt={startAt} detail={t(`meetings.mode.${mode}`)} />
          </Touchable>
        </Column>
        <Column style={styles.control}>
          <LogEntryControl meeting={meeting} supervision={supervision} />
        </Column>
      </Row>
      <Divider />
    </>
  );
});

const styles = StyleSheet.create({
  summary: { paddingVertical: SPACING.md },
  rowNumber: { minWidth: SPACING.xl, flexShrink: 0 },
  control: { maxWidth: '50%', paddingVertical: SPACING.sm },
});
