import type { Meeting } from '@/domain/meetings/meeting';
import { useActiveChapters } from '@/hooks/chapters/use-chapters';
import { useOpenMeetings } from '@/hooks/meetings/use-open-meetings';
import { useNow } from '@/hooks/use-now';
import { combineQueryStates, type QueryState } from '@/lib/cache/live-query';
import { groupEntriesByDay, type EntriesByDay } from '@/lib/calendar/calendar-entries';
import { filterBySupervision } from '@/lib/meetings/filter-by-supervision';
import { mergeMeetings } from '@/lib/meetings/merge-meetings';

export interface CalendarEntries {
  /** Until this is `ready`, `entriesByDay` holds only the queries that have data. */
  status: QueryState<unknown>['status'];
  entriesByDay: EntriesByDay;
}

/** The open meetings, `doneMeetings` and deadlines of one supervision or, by default, of all. */
export function useCalendarEntries(
  supervisionId?: string,
  doneMeetings?: Meeting[],
): CalendarEntries {
  const openMeetings = useOpenMeetings();
  const chapters = useActiveChapters();
  const now = useNow();

  return {
    status: combineQueryStates({ openMeetings, chapters }).status,
    entriesByDay: groupEntriesByDay(
      filterBySupervision(mergeMeetings(openMeetings.data, doneMeetings), supervisionId),
      filterBySupervision(chapters.data ?? [], supervisionId),
      now,
    ),
  };
}
