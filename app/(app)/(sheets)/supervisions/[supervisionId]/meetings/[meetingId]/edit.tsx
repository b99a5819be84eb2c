import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MeetingFormSheet } from '@/components/meetings/meeting-form-sheet';
import { MeetingRoute } from '@/components/meetings/meeting-route';
import { MeetingStatusNotice } from '@/components/meetings/meeting-status-notice';
import { Notice } from '@/components/ui/notice';
import type { Meeting, MeetingFields } from '@/domain/meetings/meeting';
import type { Supervision } from '@/domain/supervisions/supervision';
import { useExpectedVersion } from '@/hooks/meetings/use-expected-version';
import { useCommand } from '@/hooks/use-command';
import { useNow } from '@/hooks/use-now';
import { signalSuccess } from '@/lib/feedback';
import { getDisplayStatus } from '@/lib/meetings/display-status';

interface EditMeetingSheetProps {
  meeting: Meeting;
  supervision: Supervision;
}

function EditMeetingSheet({ meeting, supervision }: EditMeetingSheetProps): ReactNode {
  const { t } = useTranslation();
  const updateMeeting = useCommand('updateMeeting');
  const { expectedVersion, recordConflict } = useExpectedVersion(meeting);

  const status = getDisplayStatus(meeting, useNow());
  const isResending = status === 'declined' || status === 'unanswered';

  async function saveMeeting(fields: MeetingFields): Promise<void> {
    const input = { ...fields, meetingId: meeting.id, expectedVersion };
    await updateMeeting(input).catch(recordConflict);
    signalSuccess(isResending ? t('meetings.form.sent') : undefined);
  }

  return (
    <MeetingFormSheet
      title={t('meetings.form.editTitle')}
      supervision={supervision}
      meeting={meeting}
      submitLabel={isResending ? t('meetings.form.resend') : t('meetings.form.saveChanges')}
      onSubmit={saveMeeting}
    >
      {isResending && <MeetingStatusNotice meeting={meeting} status={status} />}
      {status === 'approved' && (
        <Notice
          variant="info"
          icon="information-circle"
          message={t('meetings.form.reapprovalHint')}
        />
      )}
    </MeetingFormSheet>
  );
}

export default function EditMeetingRoute(): ReactNode {
  return (
    <MeetingRoute requiredRole="student">
      {(meeting, supervision) => <EditMeetingSheet meeting={meeting} supervision={supervision} />}
    </MeetingRoute>
  );
}
