import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LogEntryControl } from '@/components/supervision-log/log-entry-control';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { SectionHeading } from '@/components/ui/section-heading';
import { Text } from '@/components/ui/text';
import type { Meeting } from '@/domain/meetings/meeting';
import type { Supervision } from '@/domain/supervisions/supervision';
import { useCanEditLog } from '@/hooks/supervision-log/use-can-edit-log';
import { openMeetingSheet } from '@/lib/meetings/meeting-navigation';

interface MeetingOutcomeProps {
  meeting: Meeting;
  supervision: Supervision;
}

/** The minutes and the log entry of a done meeting. */
export function MeetingOutcome({ meeting, supervision }: MeetingOutcomeProps): ReactNode {
  const { t } = useTranslation();
  const canEdit = useCanEditLog(supervision);
  const hasMinutes = meeting.minutes !== null;

  return (
    <>
      <SectionHeading title={t('meetings.detail.minutes')}>
        {canEdit && (
          <Button
            variant="text"
            label={hasMinutes ? t('meetings.detail.editMinutes') : t('meetings.detail.addMinutes')}
            onPress={() => openMeetingSheet(meeting, 'minutes')}
          />
        )}
      </SectionHeading>
      {hasMinutes ? (
        <Card>
          <Text selectable>{meeting.minutes}</Text>
        </Card>
      ) : (
        <Card variant="inset">
          <Text color="foregroundMuted">{t('meetings.detail.noMinutes')}</Text>
        </Card>
      )}
      <SectionHeading title={t('supervisionLog.title')} />
      <LogEntryControl meeting={meeting} supervision={supervision} />
    </>
  );
}
