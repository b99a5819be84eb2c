import type { User } from '@/domain/accounts/user';
import type { Meeting } from '@/domain/meetings/meeting';
import type { MeetingReminder } from '@/domain/reminders/reminder';
import { MINUTE_MS } from '@/domain/time';
import type { WriteContext } from '@/functions/src/database/record-transaction';
import { getReminderCollection } from '@/functions/src/reminders/reminder-collection';

function getReminderId(meetingId: string, userId: string): string {
  return `meeting_${meetingId}_${userId}`;
}

function calculateDueAt(startAt: number, reminderLeadMin: number): number {
  return startAt - reminderLeadMin * MINUTE_MS;
}

export function scheduleMeetingReminders(
  { transaction }: WriteContext,
  meeting: Meeting,
  members: User[],
): void {
  for (const member of members) {
    transaction.setRecord(getReminderCollection(), {
      id: getReminderId(meeting.id, member.id),
      type: 'meeting',
      supervisionId: meeting.supervisionId,
      meetingId: meeting.id,
      userId: member.id,
      startAt: meeting.startAt,
      dueAt: calculateDueAt(meeting.startAt, member.reminderLeadMin),
    });
  }
}

export function deleteMeetingReminders({ transaction }: WriteContext, meeting: Meeting): void {
  for (const memberId of meeting.memberIds) {
    transaction.deleteRecord(getReminderCollection(), getReminderId(meeting.id, memberId));
  }
}

export function loadPendingMeetingReminders(
  { transaction }: WriteContext,
  userId: string,
): Promise<MeetingReminder[]> {
  return transaction.listRecords(
    getReminderCollection<MeetingReminder>().where('userId', '==', userId),
  );
}

/** Moves the result of `loadPendingMeetingReminders` to a new `reminderLeadMin`. */
export function rescheduleMeetingReminders(
  { transaction }: WriteContext,
  reminders: MeetingReminder[],
  reminderLeadMin: number,
): void {
  for (const reminder of reminders) {
    transaction.updateRecord(getReminderCollection(), reminder.id, {
      dueAt: calculateDueAt(reminder.startAt, reminderLeadMin),
    });
  }
}
