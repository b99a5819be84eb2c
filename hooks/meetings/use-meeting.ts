import { useQueryClient } from '@tanstack/react-query';

import { useSession } from '@/contexts/session-context';
import type { Meeting } from '@/domain/meetings/meeting';
import { useOpenMeetings } from '@/hooks/meetings/use-open-meetings';
import { useLiveQuery } from '@/hooks/use-live-query';
import type { QueryState } from '@/lib/cache/live-query';
import { mergeMeetings } from '@/lib/meetings/merge-meetings';
import { getSupervisionRecordsQuery } from '@/lib/supervisions/supervision-queries';

/** The meetings that any query holds in memory. It does not subscribe to their changes. */
function useCachedMeetings(): Meeting[] {
  const queryKey = useSession().liveQueries.getQueryKey({ collection: 'meetings' });

  return useQueryClient()
    .getQueriesData<QueryState<Meeting[]>>({ queryKey })
    .flatMap(([, state]) => state?.data ?? []);
}

/** Is ready at once for a meeting that a list has loaded. The data is null if there is none. */
export function useMeeting(supervisionId: string, meetingId: string): QueryState<Meeting | null> {
  // A document listener fails for a missing meeting, because the security rules deny that read.
  const { status, data } = useLiveQuery(getSupervisionRecordsQuery('meetings', supervisionId));
  const openMeetings = useOpenMeetings().data;
  const cachedMeetings = useCachedMeetings();

  const meeting = mergeMeetings(data, openMeetings, cachedMeetings).find(
    (candidate) => candidate.id === meetingId && candidate.supervisionId === supervisionId,
  );

  return meeting || status === 'ready' ? { status: 'ready', data: meeting ?? null } : { status };
}
