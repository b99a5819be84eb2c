import type { Meeting } from '@/domain/meetings/meeting';
import { getCollection } from '@/functions/src/database/collections';
import type { WriteContext } from '@/functions/src/database/record-transaction';
import { deleteMeetingReminders } from '@/functions/src/reminders/meeting-reminders';

/** Increments `version`, and deletes the reminders of a meeting that stops being approved. */
export function writeMeetingChanges(
  context: WriteContext,
  meeting: Meeting,
  changes: Partial<Meeting>,
): void {
  context.transaction.updateRecord(getCollection('meetings'), meeting.id, {
    ...changes,
    version: meeting.version + 1,
    updatedAt: context.now,
  });

  const nextStatus = changes.status ?? meeting.status;
  if (meeting.status === 'approved' && nextStatus !== 'approved') {
    deleteMeetingReminders(context, meeting);
  }
}
