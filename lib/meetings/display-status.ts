import type { Meeting, MeetingStatus } from '@/domain/meetings/meeting';
import { canCompleteMeeting, isMeetingUnanswered } from '@/domain/meetings/meeting-transitions';

export type DisplayStatus = MeetingStatus | 'unanswered';

/** An approved meeting shows as done from its end, before the scheduled job stores that status. */
export function getDisplayStatus(meeting: Meeting, now: number): DisplayStatus {
  if (isMeetingUnanswered(meeting, now)) {
    return 'unanswered';
  }

  return canCompleteMeeting(meeting, now) ? 'done' : meeting.status;
}

/** Returns the meetings that show one of `statuses`, earliest first. */
export function filterByDisplayStatus(
  meetings: Meeting[],
  statuses: DisplayStatus[],
  now: number,
): Meeting[] {
  return meetings
    .filter((meeting) => statuses.includes(getDisplayStatus(meeting, now)))
    .sort((a, b) => a.startAt - b.startAt);
}
