import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MonthViewAction } from '@/components/calendar/month-view-action';
import { MeetingTabs } from '@/components/meetings/meeting-tabs';
import { NotificationBell } from '@/components/notifications/notification-bell';
import { SelectedSupervisionTab } from '@/components/supervisions/selected-supervision-tab';
import { TabHeader } from '@/components/ui/header';
import { IconAction } from '@/components/ui/icon-action';
import { Screen } from '@/components/ui/screen';
import { useCurrentUser } from '@/contexts/session-context';
import type { Supervision } from '@/domain/supervisions/supervision';
import { useDisambiguatingLecturerName } from '@/hooks/supervisions/use-disambiguating-lecturer-name';
import { useDateFormat } from '@/hooks/use-date-format';
import { useNow } from '@/hooks/use-now';

/** Without `supervision`, it is the lecturer's agenda of all students. */
function MeetingsTab({ supervision }: { supervision?: Supervision }): ReactNode {
  const { t } = useTranslation();
  const { formatTimestamp } = useDateFormat();
  const now = useNow();
  const lecturerName = useDisambiguatingLecturerName(supervision);

  return (
    <Screen
      header={
        <TabHeader
          title={t('meetings.title')}
          subtitle={lecturerName ?? formatTimestamp(now, 'monthYear')}
        >
          <MonthViewAction supervisionId={supervision?.id} />
          {!supervision && (
            <IconAction
              icon="time-outline"
              label={t('officeHours.title')}
              onPress={() => router.navigate('/office-hours')}
            />
          )}
          <NotificationBell />
        </TabHeader>
      }
    >
      <MeetingTabs supervision={supervision} />
    </Screen>
  );
}

export default function MeetingsRoute(): ReactNode {
  const { t } = useTranslation();
  const { role } = useCurrentUser();

  return role === 'lecturer' ? (
    <MeetingsTab />
  ) : (
    <SelectedSupervisionTab title={t('meetings.title')}>
      {(supervision) => <MeetingsTab supervision={supervision} />}
    </SelectedSupervisionTab>
  );
}
