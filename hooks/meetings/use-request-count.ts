import { canApproveMeeting } from '@/domain/meetings/meeting-transitions';
import { useOpenMeetings } from '@/hooks/meetings/use-open-meetings';
import { useNow } from '@/hooks/use-now';

/** The number of requests that wait for the lecturer's answer. */
export function useMeetingRequestCount(): number {
  const meetings = useOpenMeetings().data ?? [];
  const now = useNow();

  return meetings.filter((meeting) => canApproveMeeting(meeting, now)).length;
}
