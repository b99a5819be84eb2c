import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useCurrentUser } from '@/contexts/session-context';
import type { WeeklySchedule } from '@/hooks/office-hours/use-office-hours';
import { useAction } from '@/hooks/use-action';
import { useCommand } from '@/hooks/use-command';

/** Renders nothing while the schedule is in the lecturer's current time zone. */
export function TimeZoneNotice({ schedule }: { schedule: WeeklySchedule }): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useCurrentUser();
  const saveOfficeHours = useCommand('saveOfficeHours');
  const update = useAction(() =>
    saveOfficeHours({ timeZone, windows: schedule.windows, expectedUpdatedAt: schedule.updatedAt }),
  );

  return (
    schedule.timeZone !== timeZone && (
      <Notice
        variant="info"
        icon="globe-outline"
        message={t('officeHours.otherTimeZone', { timeZone: schedule.timeZone })}
      >
        <Button
          variant="text"
          label={t('officeHours.useTimeZone', { timeZone })}
          isBusy={update.isPending}
          onPress={update.runAction}
        />
      </Notice>
    )
  );
}
