import { useCurrentUser } from '@/contexts/session-context';
import { canApproveMeeting } from '@/domain/meetings/meeting-transitions';
import { useOpenMeetings } from '@/hooks/meetings/use-open-meetings';
import { useNow } from '@/hooks/use-now';

/** The number of requests that wait for the current user's answer, which is 0 for a student. */
export function useMeetingRequestCount(): number {
  const { role } = useCurrentUser();
  const meetings = useOpenMeetings().data ?? [];
  const now = useNow();

  return role === 'lecturer'
    ? meetings.filter((meeting) => canApproveMeeting(meeting, now)).length
    : 0;
}
