import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MeetingFormSheet } from '@/components/meetings/meeting-form-sheet';
import { SupervisionRoute } from '@/components/supervisions/supervision-route';
import { useCommand } from '@/hooks/use-command';
import { signalSuccess } from '@/lib/feedback';

export default function BookMeetingRoute(): ReactNode {
  const { t } = useTranslation();
  const createMeeting = useCommand('createMeeting');

  return (
    <SupervisionRoute requiredRole="student">
      {(supervision) => (
        <MeetingFormSheet
          title={t('meetings.book')}
          supervision={supervision}
          submitLabel={t('meetings.form.send')}
          onSubmit={async (fields) => {
            await createMeeting({ ...fields, supervisionId: supervision.id });
            signalSuccess(t('meetings.form.sent'));
          }}
        />
      )}
    </SupervisionRoute>
  );
}
