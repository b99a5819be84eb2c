import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MEETING_STATUS_STYLES } from '@/components/meetings/meeting-status-badge';
import { ScheduleConflictNotice } from '@/components/meetings/schedule-conflict-notice';
import { Notice } from '@/components/ui/notice';
import { useCurrentUser } from '@/contexts/session-context';
import type { Meeting } from '@/domain/meetings/meeting';
import type { DisplayStatus } from '@/lib/meetings/display-status';

interface MeetingStatusNoticeProps {
  meeting: Meeting;
  status: DisplayStatus;
}

/** Explains the statuses whose badge is not enough. */
export function MeetingStatusNotice({ meeting, status }: MeetingStatusNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const statusStyle = MEETING_STATUS_STYLES[status];

  switch (status) {
    case 'requested':
      return role === 'lecturer' ? (
        <ScheduleConflictNotice request={meeting} />
      ) : (
        <Notice {...statusStyle} message={t('meetings.detail.awaitingApproval')} />
      );
    case 'unanswered':
      return <Notice {...statusStyle} message={t('meetings.detail.unanswered')} />;
    case 'declined':
      return (
        <Notice
          {...statusStyle}
          title={t('meetings.detail.declineReason')}
          message={meeting.declineReason ?? undefined}
        />
      );
    default:
      return null;
  }
}
