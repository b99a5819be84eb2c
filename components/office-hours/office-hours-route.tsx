import type { ReactNode } from 'react';

import { FallbackScreen } from '@/components/ui/fallback-screen';
import { useCurrentUser } from '@/contexts/session-context';
import { useOfficeHours, type WeeklySchedule } from '@/hooks/office-hours/use-office-hours';

interface OfficeHoursRouteProps {
  children: (schedule: WeeklySchedule) => ReactNode;
}

/** Resolves the lecturer's office hours. The route is unavailable to a student. */
export function OfficeHoursRoute({ children }: OfficeHoursRouteProps): ReactNode {
  const { role } = useCurrentUser();
  const { status, data: schedule } = useOfficeHours();
  if (role !== 'lecturer') {
    return <FallbackScreen status="ready" />;
  }

  return schedule ? children(schedule) : <FallbackScreen status={status} />;
}
