import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/flex';
import type { Meeting } from '@/domain/meetings/meeting';
import { isMeetingUpcoming } from '@/domain/meetings/meeting-transitions';
import { useCancelMeeting } from '@/hooks/meetings/use-cancel-meeting';
import { useNow } from '@/hooks/use-now';
import { openMeetingSheet } from '@/lib/meetings/meeting-navigation';

/** The student's buttons for a meeting that can be edited. */
export function StudentMeetingActions({ meeting }: { meeting: Meeting }): ReactNode {
  const { t } = useTranslation();
  const cancellation = useCancelMeeting(meeting.id);
  const isUpcoming = isMeetingUpcoming(meeting, useNow());

  return (
    <Row align="stretch">
      {isUpcoming && (
        <Button
          fill
          variant="outlined"
          isDestructive
          label={t('meetings.actions.cancel')}
          isBusy={cancellation.isPending}
          onPress={cancellation.runAction}
        />
      )}
      <Button
        fill
        label={isUpcoming ? t('meetings.actions.edit') : t('meetings.actions.editToResend')}
        onPress={() => openMeetingSheet(meeting, 'edit')}
      />
    </Row>
  );
}
