import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MeetingRoute } from '@/components/meetings/meeting-route';
import { MeetingSummary } from '@/components/meetings/meeting-summary';
import { TextFormSheet } from '@/components/ui/text-form-sheet';
import { minutesSchema } from '@/domain/meetings/meeting-schemas';
import { useCommand } from '@/hooks/use-command';

export default function MeetingMinutesRoute(): ReactNode {
  const { t } = useTranslation();
  const saveMeetingMinutes = useCommand('saveMeetingMinutes');

  return (
    <MeetingRoute requiredRole="lecturer">
      {(meeting) => (
        <TextFormSheet
          title={t('meetings.minutes.title')}
          label={t('meetings.detail.minutes')}
          hint={t('meetings.minutes.hint')}
          placeholder={t('meetings.minutes.placeholder')}
          multiline
          initialText={meeting.minutes ?? ''}
          schema={minutesSchema}
          submitLabel={t('common.save')}
          onSubmit={(minutes) => saveMeetingMinutes({ meetingId: meeting.id, minutes })}
        >
          <MeetingSummary meeting={meeting} />
        </TextFormSheet>
      )}
    </MeetingRoute>
  );
}
