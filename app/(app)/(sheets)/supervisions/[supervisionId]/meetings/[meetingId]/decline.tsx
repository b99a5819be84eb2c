import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MeetingRoute } from '@/components/meetings/meeting-route';
import { MeetingSummary } from '@/components/meetings/meeting-summary';
import { TextFormSheet } from '@/components/ui/text-form-sheet';
import type { Meeting } from '@/domain/meetings/meeting';
import { declineReasonSchema } from '@/domain/meetings/meeting-schemas';
import { useExpectedVersion } from '@/hooks/meetings/use-expected-version';
import { useCommand } from '@/hooks/use-command';

interface DeclineMeetingSheetProps {
  meeting: Meeting;
  studentName: string;
}

function DeclineMeetingSheet({ meeting, studentName }: DeclineMeetingSheetProps): ReactNode {
  const { t } = useTranslation();
  const declineMeeting = useCommand('declineMeeting');
  const { expectedVersion, recordConflict } = useExpectedVersion(meeting);

  function submitReason(declineReason: string): Promise<void> {
    const input = { meetingId: meeting.id, expectedVersion, declineReason };
    return declineMeeting(input).catch(recordConflict);
  }

  return (
    <TextFormSheet
      title={t('meetings.decline.title')}
      label={t('meetings.decline.label')}
      placeholder={t('meetings.decline.placeholder')}
      multiline
      schema={declineReasonSchema}
      submitLabel={t('meetings.decline.title')}
      onSubmit={submitReason}
    >
      <MeetingSummary meeting={meeting} title={studentName} hasStatus />
    </TextFormSheet>
  );
}

export default function DeclineMeetingRoute(): ReactNode {
  return (
    <MeetingRoute requiredRole="lecturer">
      {(meeting, { studentName }) => (
        <DeclineMeetingSheet meeting={meeting} studentName={studentName} />
      )}
    </MeetingRoute>
  );
}
