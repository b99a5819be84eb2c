import { useQueryClient } from '@tanstack/react-query';

import { useSession } from '@/contexts/session-context';
import type { Meeting } from '@/domain/meetings/meeting';
import { recordIdSchema } from '@/domain/schemas';
import { useOpenMeetings } from '@/hooks/meetings/use-open-meetings';
import { useLiveQuery } from '@/hooks/use-live-query';
import type { QueryState } from '@/lib/cache/live-query';
import { getMeetingQuery } from '@/lib/meetings/meeting-queries';
import { mergeMeetings } from '@/lib/meetings/merge-meetings';

/** The meetings that any query holds in memory. It does not subscribe to their changes. */
function useCachedMeetings(): Meeting[] {
  const queryKey = useSession().liveQueries.getQueryKey({ collection: 'meetings' });

  return useQueryClient()
    .getQueriesData<QueryState<Meeting[]>>({ queryKey })
    .flatMap(([, state]) => state?.data ?? []);
}

/** Is ready at once for a meeting that a list has loaded. The data is null if there is none. */
export function useMeeting(meetingId: string): QueryState<Meeting | null> {
  const isValidId = recordIdSchema.safeParse(meetingId).success;
  const { status, data } = useLiveQuery(isValidId ? getMeetingQuery(meetingId) : null);
  const openMeetings = useOpenMeetings().data;
  const cachedMeetings = useCachedMeetings();

  const meeting = mergeMeetings(data, openMeetings, cachedMeetings).find(
    ({ id }) => id === meetingId,
  );

  // The security rules deny reading a missing or foreign document, so its listener fails.
  const isSettled = !isValidId || status === 'error' || status === 'ready';
  return meeting || isSettled ? { status: 'ready', data: meeting ?? null } : { status };
}
