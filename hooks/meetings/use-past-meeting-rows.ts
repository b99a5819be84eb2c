import { useOpenMeetings } from '@/hooks/meetings/use-open-meetings';
import { useUnsignedMeetings } from '@/hooks/meetings/use-unsigned-meetings';
import { useNow } from '@/hooks/use-now';
import { usePagedQuery, type PagedRecords } from '@/hooks/use-paged-query';
import { mapQueryState } from '@/lib/cache/live-query';
import { getClosedMeetingsQuery } from '@/lib/meetings/meeting-queries';
import { buildPastRows, type MeetingListRow } from '@/lib/meetings/meeting-rows';

export function usePastMeetingRows(supervisionId?: string): PagedRecords<MeetingListRow> {
  const { state, pagination } = usePagedQuery(getClosedMeetingsQuery(supervisionId));
  const openMeetings = useOpenMeetings(supervisionId).data ?? [];
  const unsignedMeetings = useUnsignedMeetings(supervisionId);
  const now = useNow();

  const hasOlderPages = pagination.hasNextPage || pagination.lastPageStatus !== 'ready';

  return {
    state: mapQueryState(state, (closedMeetings) =>
      buildPastRows({ closedMeetings, hasOlderPages, openMeetings, unsignedMeetings }, now),
    ),
    pagination,
  };
}
