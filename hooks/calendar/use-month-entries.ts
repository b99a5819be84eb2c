import { startOfDay } from 'date-fns/startOfDay';

import { isMeetingDone } from '@/domain/meetings/meeting-transitions';
import { useCalendarEntries, type CalendarEntries } from '@/hooks/calendar/use-calendar-entries';
import { useLiveQuery } from '@/hooks/use-live-query';
import { useNow } from '@/hooks/use-now';
import { getClosedMeetingsQuery, getMonthMeetingsQuery } from '@/lib/meetings/meeting-queries';
import { mergeMeetings } from '@/lib/meetings/merge-meetings';
import { getSupervisionRecordsQuery } from '@/lib/supervisions/supervision-queries';

/** The entries of the month that contains `selectedDay`, and the status of that day. */
export function useMonthEntries(selectedDay: number, supervisionId?: string): CalendarEntries {
  const monthMeetings = useLiveQuery(
    supervisionId === undefined
      ? getMonthMeetingsQuery(selectedDay)
      : getSupervisionRecordsQuery('meetings', supervisionId),
  );
  // The first page of Past is already on the phone, so recent meetings do not wait for the month.
  const recentMeetings = useLiveQuery(getClosedMeetingsQuery(supervisionId));

  const doneMeetings = mergeMeetings(monthMeetings.data, recentMeetings.data).filter(isMeetingDone);
  const { status, entriesByDay } = useCalendarEntries(supervisionId, doneMeetings);
  const now = useNow();

  // A future day has no done meeting, so the open meetings are all of its meetings.
  const isFutureDay = startOfDay(selectedDay).getTime() > now;
  const hasAllMeetings = isFutureDay || monthMeetings.status === 'ready';

  return { status: hasAllMeetings ? status : monthMeetings.status, entriesByDay };
}
