import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { findOverlappingMeeting } from '@/domain/meetings/meeting-overlap';
import { useMeeting } from '@/hooks/meetings/use-meeting';
import { useMeetingFormat } from '@/hooks/meetings/use-meeting-format';
import { joinMetadata } from '@/lib/format-text';
import type { MeetingFormValues } from '@/lib/meetings/meeting-form-values';
import { openMeeting } from '@/lib/meetings/meeting-navigation';

interface OverlapNoticeProps {
  supervisionId: string;
  meetingId: string;
}

/** Names the meeting that blocked the enclosing form, until the two no longer overlap. */
export function OverlapNotice({ supervisionId, meetingId }: OverlapNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTimeRange } = useMeetingFormat();
  const meeting = useMeeting(supervisionId, meetingId).data;
  const [startAt, durationMin] = useWatch<MeetingFormValues, ['startAt', 'durationMin']>({
    name: ['startAt', 'durationMin'],
  });

  if (meeting && !findOverlappingMeeting({ supervisionId, startAt, durationMin }, [meeting])) {
    return null;
  }

  return (
    <Notice variant="danger" icon="alert-circle" title={t('meetings.form.overlapTitle')}>
      {meeting && (
        <Text variant="metadata" color="danger" numberOfLines={2}>
          {joinMetadata(
            formatDayAndTimeRange(meeting),
            t(`meetings.status.${meeting.status}`),
            meeting.agenda,
          )}
        </Text>
      )}
      <Button
        variant="text"
        label={t('meetings.form.openOverlapping')}
        onPress={() => openMeeting({ id: meetingId, supervisionId })}
      />
    </Notice>
  );
}
