export const DEADLINE_REMINDER_TYPES = ['deadline_approaching', 'deadline_passed'] as const;

export type DeadlineReminderType = (typeof DEADLINE_REMINDER_TYPES)[number];

interface BaseReminder {
  id: string;
  supervisionId: string;
  dueAt: number;
}

export interface MeetingReminder extends BaseReminder {
  type: 'meeting';
  meetingId: string;
  userId: string;
  startAt: number;
}

export interface DeadlineReminder extends BaseReminder {
  type: DeadlineReminderType;
  chapterId: string;
  revisionDeadline: number;
}

/** A pending reminder. The transaction that sends it deletes it. */
export type Reminder = MeetingReminder | DeadlineReminder;
