import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FallbackScreen } from '@/components/ui/fallback-screen';
import { useCurrentUser } from '@/contexts/session-context';
import { useOfficeHours, type WeeklySchedule } from '@/hooks/office-hours/use-office-hours';

interface OfficeHoursRouteProps {
  children: (schedule: WeeklySchedule) => ReactNode;
}

function ScheduleLoader({ children }: OfficeHoursRouteProps): ReactNode {
  const { t } = useTranslation();
  const { status, data: schedule } = useOfficeHours();

  return schedule ? (
    children(schedule)
  ) : (
    <FallbackScreen title={t('officeHours.title')} status={status} />
  );
}

/** Resolves the lecturer's office hours. The route is unavailable to a student. */
export function OfficeHoursRoute(props: OfficeHoursRouteProps): ReactNode {
  const { role } = useCurrentUser();

  return role === 'lecturer' ? (
    <ScheduleLoader {...props} />
  ) : (
    <FallbackScreen status="forbidden" />
  );
}
