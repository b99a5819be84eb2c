import { areIntervalsOverlapping } from 'date-fns/areIntervalsOverlapping';

import type { Meeting } from '@/domain/meetings/meeting';
import { MINUTE_MS } from '@/domain/time';

export type MeetingTime = Pick<Meeting, 'startAt' | 'durationMin'>;

export function calculateEndAt({ startAt, durationMin }: MeetingTime): number {
  return startAt + durationMin * MINUTE_MS;
}

/** False for times that only touch. */
export function areTimesOverlapping(first: MeetingTime, second: MeetingTime): boolean {
  return areIntervalsOverlapping(
    { start: first.startAt, end: calculateEndAt(first) },
    { start: second.startAt, end: calculateEndAt(second) },
  );
}

/** True if the meeting's student cannot book its time again, as for a declined meeting. */
export function isBlockingMeeting(meeting: Meeting): boolean {
  return meeting.status !== 'cancelled';
}

/** Returns the meeting of the same supervision that prevents saving `candidate`. */
export function findOverlappingMeeting(
  candidate: MeetingTime & { id?: string; supervisionId: string },
  meetings: Meeting[],
): Meeting | undefined {
  return meetings.find(
    (meeting) =>
      meeting.id !== candidate.id &&
      meeting.supervisionId === candidate.supervisionId &&
      isBlockingMeeting(meeting) &&
      areTimesOverlapping(meeting, candidate),
  );
}

/** Returns other students' approved meetings at the time of `request`. They prevent nothing. */
export function listConflictingMeetings(request: Meeting, lecturerMeetings: Meeting[]): Meeting[] {
  return lecturerMeetings.filter(
    (meeting) =>
      meeting.supervisionId !== request.supervisionId &&
      meeting.status === 'approved' &&
      areTimesOverlapping(meeting, request),
  );
}
