import { useCurrentUser } from '@/contexts/session-context';
import type { OfficeHours } from '@/domain/office-hours/office-hours';
import { useLiveQuery } from '@/hooks/use-live-query';
import { mapQueryState, type QueryState } from '@/lib/cache/live-query';
import { getOfficeHoursQuery } from '@/lib/office-hours/office-hours-queries';

export type WeeklySchedule = Omit<OfficeHours, 'id'>;

/** Saved windows keep their time zone, so that an edit while travelling does not move them all. */
export function useOfficeHours(): QueryState<WeeklySchedule> {
  const { id, timeZone } = useCurrentUser();

  return mapQueryState(useLiveQuery(getOfficeHoursQuery(id)), ([officeHours]) =>
    officeHours?.windows.length
      ? officeHours
      : { timeZone, windows: [], updatedAt: officeHours?.updatedAt ?? 0 },
  );
}
