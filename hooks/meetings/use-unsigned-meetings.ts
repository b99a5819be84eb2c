import { useSession } from '@/contexts/session-context';
import type { Meeting } from '@/domain/meetings/meeting';
import { useSupervisions } from '@/hooks/supervisions/use-supervisions';
import { useLiveQuery } from '@/hooks/use-live-query';
import { getUnsignedMeetingsQuery } from '@/lib/meetings/meeting-queries';

/** The loaded meetings for which the current user can create a log entry, newest first. */
export function useUnsignedMeetings(supervisionId?: string): Meeting[] {
  const { uid } = useSession();
  const supervisions = useSupervisions().data ?? [];

  const editableSupervisionIds = new Set(
    supervisions
      .filter(({ lecturerId, status }) => lecturerId === uid && status === 'active')
      .map(({ id }) => id),
  );
  const query = editableSupervisionIds.size > 0 ? getUnsignedMeetingsQuery(supervisionId) : null;
  const meetings = useLiveQuery(query).data ?? [];

  return meetings.filter((meeting) => editableSupervisionIds.has(meeting.supervisionId));
}
