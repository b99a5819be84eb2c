import type { ReactNode } from 'react';

import { FallbackScreen } from '@/components/ui/fallback-screen';
import { DetailHeader } from '@/components/ui/header';
import { UnavailablePlaceholder } from '@/components/ui/query-fallback';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { useCurrentUser } from '@/contexts/session-context';
import { useOfficeHours, type WeeklySchedule } from '@/hooks/office-hours/use-office-hours';

interface OfficeHoursRouteProps {
  children: (schedule: WeeklySchedule) => ReactNode;
}

function ScheduleLoader({ children }: OfficeHoursRouteProps): ReactNode {
  const { status, data: schedule } = useOfficeHours();
  return schedule ? children(schedule) : <FallbackScreen status={status} />;
}

/** Resolves the lecturer's office hours. The route is unavailable to a student. */
export function OfficeHoursRoute(props: OfficeHoursRouteProps): ReactNode {
  const { role } = useCurrentUser();

  // The role alone decides, so this does not wait for the server as FallbackScreen does.
  return role === 'lecturer' ? (
    <ScheduleLoader {...props} />
  ) : (
    <Screen header={<DetailHeader />}>
      <ScrollContent>
        <UnavailablePlaceholder />
      </ScrollContent>
    </Screen>
  );
}
