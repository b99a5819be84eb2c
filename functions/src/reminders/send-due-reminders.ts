import type { Reminder } from '@/domain/reminders/reminder';
import { getCollection } from '@/functions/src/database/collections';
import type { WriteContext } from '@/functions/src/database/record-transaction';
import { processDueRecords } from '@/functions/src/jobs/process-due-records';
import { getReminderCollection } from '@/functions/src/reminders/reminder-collection';
import { sendDeadlineReminder } from '@/functions/src/reminders/send-deadline-reminder';
import { sendMeetingReminder } from '@/functions/src/reminders/send-meeting-reminder';

async function sendReminder(context: WriteContext, reminder: Reminder): Promise<void> {
  const supervisions = getCollection('supervisions');
  const supervision = await context.transaction.getRecord(supervisions, reminder.supervisionId);
  if (!supervision) {
    return;
  }

  if (reminder.type === 'meeting') {
    await sendMeetingReminder(context, supervision, reminder);
  } else {
    await sendDeadlineReminder(context, supervision, reminder);
  }
}

async function consumeReminder(context: WriteContext, reminderId: string): Promise<void> {
  const reminder = await context.transaction.getRecord(getReminderCollection(), reminderId);
  if (!reminder || context.now < reminder.dueAt) {
    return;
  }

  await sendReminder(context, reminder);
  context.transaction.deleteRecord(getReminderCollection(), reminderId);
}

export function sendDueReminders(now: number): Promise<void> {
  const dueReminders = getReminderCollection().where('dueAt', '<=', new Date(now));
  return processDueRecords(dueReminders, consumeReminder, now);
}
