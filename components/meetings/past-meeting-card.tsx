import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MeetingCard, type MeetingRowProps } from '@/components/meetings/meeting-card';
import { LogEntryControl } from '@/components/supervision-log/log-entry-control';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useCurrentUser } from '@/contexts/session-context';
import { canEditMeeting, isMeetingDone } from '@/domain/meetings/meeting-transitions';
import { useSupervision } from '@/hooks/supervisions/use-supervisions';
import { useNow } from '@/hooks/use-now';
import { openMeetingSheet } from '@/lib/meetings/meeting-navigation';

export const PastMeetingCard = memo(function PastMeetingCard({
  meeting,
  hasName,
}: MeetingRowProps): ReactNode {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const supervision = useSupervision(meeting.supervisionId).data;
  const now = useNow();

  const { declineReason } = meeting;
  const canResend =
    role === 'student' && supervision?.status === 'active' && canEditMeeting(meeting, now);

  return (
    <MeetingCard meeting={meeting} hasName={hasName} hasStatus={!isMeetingDone(meeting)}>
      {declineReason !== null && (
        <Text color="foregroundMuted" numberOfLines={3}>
          {t('meetings.list.declineReason', { declineReason })}
        </Text>
      )}
      {canResend && (
        <Button
          variant="outlined"
          label={t('meetings.actions.editToResend')}
          onPress={() => openMeetingSheet(meeting, 'edit')}
        />
      )}
      {supervision && <LogEntryControl meeting={meeting} supervision={supervision} />}
    </MeetingCard>
  );
});
