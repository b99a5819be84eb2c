import { openSettings } from 'expo-linking';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useServices } from '@/contexts/services-context';
import type { Meeting } from '@/domain/meetings/meeting';
import { useCounterpartName } from '@/hooks/supervisions/use-counterpart-name';
import { useAction } from '@/hooks/use-action';
import { signalSuccess } from '@/lib/feedback';

export function AddToCalendarButton({ meeting }: { meeting: Meeting }): ReactNode {
  const { t } = useTranslation();
  const { calendar } = useServices();
  const counterpartName = useCounterpartName(meeting.supervisionId);
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  const addEvent = useAction(async () => {
    const result = await calendar.addEvent({
      title: t('meetings.detail.calendarEventTitle', { counterpartName }),
      startAt: meeting.startAt,
      endAt: meeting.endAt,
      location: meeting.location ?? meeting.videoLink ?? '',
      notes: meeting.agenda,
    });

    setIsPermissionDenied(result === 'permission_denied');
    if (result === 'saved') {
      signalSuccess(t('meetings.actions.addedToCalendar'));
    }
  });

  return (
    <>
      {isPermissionDenied && (
        <Notice
          variant="warning"
          icon="calendar"
          title={t('meetings.detail.calendarDeniedTitle')}
          message={t('meetings.detail.calendarDeniedMessage')}
        >
          <Button
            variant="text"
            label={t('meetings.actions.openSettings')}
            onPress={openSettings}
          />
        </Notice>
      )}
      <Button
        variant="outlined"
        icon="calendar-outline"
        label={t('meetings.actions.addToCalendar')}
        isBusy={addEvent.isPending}
        onPress={addEvent.runAction}
      />
    </>
  );
}
