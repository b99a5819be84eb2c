import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OfficeHoursRoute } from '@/components/office-hours/office-hours-route';
import { TimeZoneNotice } from '@/components/office-hours/time-zone-notice';
import { WindowCard } from '@/components/office-hours/window-card';
import { Button } from '@/components/ui/button';
import { DetailHeader } from '@/components/ui/header';
import { Placeholder } from '@/components/ui/placeholder';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Text } from '@/components/ui/text';
import { getWindowKey, sortWindows } from '@/lib/office-hours/windows';

export default function OfficeHoursListRoute(): ReactNode {
  const { t } = useTranslation();

  const addButton = (
    <Button
      icon="add"
      label={t('officeHours.add')}
      onPress={() => router.navigate('/office-hours/new')}
    />
  );

  return (
    <OfficeHoursRoute>
      {(schedule) => (
        <Screen header={<DetailHeader title={t('officeHours.title')} />}>
          {schedule.windows.length === 0 ? (
            <ScrollContent>
              <Placeholder
                icon="time-outline"
                title={t('officeHours.emptyTitle')}
                message={t('officeHours.description')}
              >
                {addButton}
              </Placeholder>
            </ScrollContent>
          ) : (
            <ScrollContent footer={addButton}>
              <Text color="foregroundMuted">{t('officeHours.description')}</Text>
              <TimeZoneNotice schedule={schedule} />
              {sortWindows(schedule.windows).map((window) => (
                <WindowCard key={getWindowKey(window)} window={window} />
              ))}
            </ScrollContent>
          )}
        </Screen>
      )}
    </OfficeHoursRoute>
  );
}
