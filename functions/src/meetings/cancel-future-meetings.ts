import { SCHEDULED_MEETING_STATUSES, type Meeting } from '@/domain/meetings/meeting';
import type { Reminder } from '@/domain/reminders/reminder';
import type { Supervision } from '@/domain/supervisions/supervision';
import { getCollection } from '@/functions/src/database/collections';
import type { WriteContext } from '@/functions/src/database/record-transaction';
import { createActivityEvent } from '@/functions/src/history/create-activity-event';
import { getMeetingEventContent } from '@/functions/src/meetings/meeting-events';
import { writeMeetingChanges } from '@/functions/src/meetings/write-meeting-changes';
import { getReminderCollection } from '@/functions/src/reminders/reminder-collection';

export interface SupervisionSchedule {
  futureMeetings: Meeting[];
  reminders: Reminder[];
}

export async function loadSupervisionSchedule(
  { transaction, now }: WriteContext,
  supervisionId: string,
): Promise<SupervisionSchedule> {
  const [futureMeetings, reminders] = await Promise.all([
    transaction.listRecords(
      getCollection('meetings')
        .where('supervisionId', '==', supervisionId)
        .where('status', 'in', SCHEDULED_MEETING_STATUSES)
        .where('startAt', '>', new Date(now)),
    ),
    transaction.listRecords(getReminderCollection().where('supervisionId', '==', supervisionId)),
  ]);

  return { futureMeetings, reminders };
}

/** Cancels the future meetings of a supervision that ends, and deletes all of its reminders. */
export function cancelFutureMeetings(
  context: WriteContext,
  supervision: Supervision,
  { futureMeetings, reminders }: SupervisionSchedule,
): void {
  for (const meeting of futureMeetings) {
    writeMeetingChanges(context, meeting, { status: 'cancelled' });
    createActivityEvent(context, supervision, {
      ...getMeetingEventContent(meeting, 'meetingCancelledWithSupervision'),
      type: 'meeting',
    });
  }

  for (const reminder of reminders) {
    context.transaction.deleteRecord(getReminderCollection(), reminder.id);
  }
}
