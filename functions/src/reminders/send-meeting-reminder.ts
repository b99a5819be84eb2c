import type { MeetingReminder } from '@/domain/reminders/reminder';
import type { Supervision } from '@/domain/supervisions/supervision';
import { getCollection } from '@/functions/src/database/collections';
import type { WriteContext } from '@/functions/src/database/record-transaction';
import { getMeetingEventContent } from '@/functions/src/meetings/meeting-events';
import { createNotification } from '@/functions/src/notifications/create-notification';

export async function sendMeetingReminder(
  context: WriteContext,
  supervision: Supervision,
  { meetingId, userId }: MeetingReminder,
): Promise<void> {
  const meeting = await context.transaction.getRecord(getCollection('meetings'), meetingId);
  if (!meeting || meeting.endAt <= context.now) {
    return;
  }

  createNotification(context, supervision, {
    ...getMeetingEventContent(meeting, 'meetingReminder'),
    type: 'meeting_reminder',
    userId,
  });
}
