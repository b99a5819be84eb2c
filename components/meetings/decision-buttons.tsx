import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/flex';
import type { Meeting } from '@/domain/meetings/meeting';
import { useMarkNotificationRead } from '@/hooks/notifications/use-notification-read-state';
import { useUnreadNotificationIds } from '@/hooks/notifications/use-record-notifications';
import { useCounterpartName } from '@/hooks/supervisions/use-counterpart-name';
import { useAction } from '@/hooks/use-action';
import { useCommand } from '@/hooks/use-command';
import { signalSuccess } from '@/lib/feedback';
import { openMeetingSheet } from '@/lib/meetings/meeting-navigation';

/** The lecturer's buttons for a meeting that has not started. */
export function DecisionButtons({ meeting }: { meeting: Meeting }): ReactNode {
  const { t } = useTranslation();
  const studentName = useCounterpartName(meeting.supervisionId);
  const approveMeeting = useCommand('approveMeeting');
  const unreadIds = useUnreadNotificationIds('meeting', meeting.id);
  const markNotificationRead = useMarkNotificationRead();

  const approval = useAction(async ({ id, version }: Meeting) => {
    await approveMeeting({ meetingId: id, expectedVersion: version });
    unreadIds.forEach((notificationId) => markNotificationRead(notificationId));
    signalSuccess(t('meetings.actions.approved'));
  });

  const labelParams = { studentName, startAt: meeting.startAt };

  return (
    <Row>
      <Button
        fill
        variant="outlined"
        label={t('meetings.actions.decline')}
        accessibleLabel={t('meetings.actions.declineNamed', labelParams)}
        disabled={approval.isPending}
        onPress={() => openMeetingSheet(meeting, 'decline')}
      />
      {meeting.status === 'requested' && (
        <Button
          fill
          label={t('meetings.actions.approve')}
          accessibleLabel={t('meetings.actions.approveNamed', labelParams)}
          isBusy={approval.isPending}
          onPress={() => approval.runAction(meeting)}
        />
      )}
    </Row>
  );
}
