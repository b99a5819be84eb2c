import {
  SCHEDULED_MEETING_STATUSES,
  type Meeting,
  type MeetingFields,
  type MeetingStatus,
} from '@/domain/meetings/meeting';

/** True while the student can cancel the meeting and the lecturer can decline it. */
export function isMeetingUpcoming(meeting: Meeting, now: number): boolean {
  return SCHEDULED_MEETING_STATUSES.includes(meeting.status) && now < meeting.startAt;
}

export function canApproveMeeting(meeting: Meeting, now: number): boolean {
  return meeting.status === 'requested' && now < meeting.startAt;
}

export function isMeetingUnanswered(meeting: Meeting, now: number): boolean {
  return meeting.status === 'requested' && meeting.startAt <= now;
}

/** An unanswered or declined request stays editable after its start, to be sent for a new time. */
export function canEditMeeting(meeting: Meeting, now: number): boolean {
  if (meeting.status === 'approved') {
    return now < meeting.startAt;
  }

  return meeting.status === 'requested' || meeting.status === 'declined';
}

export function canCompleteMeeting(meeting: Meeting, now: number): boolean {
  return meeting.status === 'approved' && meeting.endAt <= now;
}

/** True once the lecturer can save minutes and create a log entry. */
export function isMeetingDone(meeting: Meeting): boolean {
  return meeting.status === 'done';
}

export function getStatusAfterEdit(
  meeting: Meeting,
  fields: Pick<MeetingFields, 'startAt' | 'durationMin' | 'mode'>,
): MeetingStatus {
  const keepsApproval =
    meeting.status === 'approved' &&
    fields.startAt === meeting.startAt &&
    fields.durationMin === meeting.durationMin &&
    fields.mode === meeting.mode;

  return keepsApproval ? 'approved' : 'requested';
}
