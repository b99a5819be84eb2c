import { useSession } from '@/contexts/session-context';
import type { Meeting } from '@/domain/meetings/meeting';
import { useLogEntries } from '@/hooks/supervision-log/use-log-entries';
import { useSupervisions } from '@/hooks/supervisions/use-supervisions';
import { useLiveQuery } from '@/hooks/use-live-query';
import { combineQueryStates, mapQueryState, type QueryState } from '@/lib/cache/live-query';
import { filterBySupervision } from '@/lib/meetings/filter-by-supervision';
import { getDoneMeetingsSinceQuery } from '@/lib/meetings/meeting-queries';

/** The done meetings for which the current user can create a log entry, newest first. */
export function useUnsignedMeetings(supervisionId?: string): QueryState<Meeting[]> {
  const { uid } = useSession();
  const supervisions = (useSupervisions().data ?? []).filter(
    ({ lecturerId, status }) => lecturerId === uid && status === 'active',
  );

  // The oldest active supervision bounds the query, so it does not grow with earlier cohorts.
  const minStartAt = Math.min(...supervisions.map(({ createdAt }) => createdAt));
  const state = combineQueryStates({
    meetings: useLiveQuery(supervisions.length > 0 ? getDoneMeetingsSinceQuery(minStartAt) : null),
    logEntries: useLogEntries(),
  });

  if (supervisions.length === 0) {
    return { status: 'ready', data: [] };
  }

  return mapQueryState(state, ({ meetings, logEntries }) => {
    const activeSupervisionIds = new Set(supervisions.map(({ id }) => id));
    const signedMeetingIds = new Set(logEntries.map(({ meetingId }) => meetingId));

    return filterBySupervision(meetings, supervisionId).filter(
      (meeting) =>
        activeSupervisionIds.has(meeting.supervisionId) && !signedMeetingIds.has(meeting.id),
    );
  });
}
