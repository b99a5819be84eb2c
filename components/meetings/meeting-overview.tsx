import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MeetingStatusBadge } from '@/components/meetings/meeting-status-badge';
import { MODE_ICONS } from '@/components/meetings/mode-icons';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/flex';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { Meeting } from '@/domain/meetings/meeting';
import { useMeetingFormat } from '@/hooks/meetings/use-meeting-format';
import { useAction } from '@/hooks/use-action';
import { useDateFormat } from '@/hooks/use-date-format';
import { joinMetadata } from '@/lib/format-text';

interface MeetingOverviewProps {
  meeting: Meeting;
  canJoin: boolean;
}

/** A meeting's status, time and venue. */
export function MeetingOverview({ meeting, canJoin }: MeetingOverviewProps): ReactNode {
  const { t } = useTranslation();
  const { formatDayHeading } = useDateFormat();
  const { formatTimeRange, formatDuration } = useMeetingFormat();
  const openLink = useAction((url: string) => openURL(url));

  const { location, videoLink } = meeting;

  return (
    <Card variant="hero">
      <Row justify="space-between" wrap>
        <Text variant="overline" color="primary">
          {t(`meetings.mode.${meeting.mode}`)}
        </Text>
        <MeetingStatusBadge meeting={meeting} />
      </Row>
      <Text variant="detailTitle">{formatDayHeading(meeting.startAt)}</Text>
      <Row align="flex-start">
        <Icon name="time-outline" color="primary" />
        <Text variant="cardTitle">
          {joinMetadata(formatTimeRange(meeting), formatDuration(meeting.durationMin))}
        </Text>
      </Row>
      <Row align="flex-start">
        <Icon name={MODE_ICONS[meeting.mode]} color="primary" />
        <Text variant="cardTitle" selectable numberOfLines={videoLink === null ? undefined : 2}>
          {location ?? videoLink}
        </Text>
      </Row>
      {canJoin && videoLink !== null && (
        <Button
          icon="videocam"
          label={t('meetings.actions.join')}
          onPress={() => openLink.runAction(videoLink)}
        />
      )}
    </Card>
  );
}
