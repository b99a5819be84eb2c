import type { DeadlineReminder } from '@/domain/reminders/reminder';
import type { Supervision } from '@/domain/supervisions/supervision';
import { getCollection } from '@/functions/src/database/collections';
import type { WriteContext } from '@/functions/src/database/record-transaction';
import { createNotification } from '@/functions/src/notifications/create-notification';

// Deterministic, so that a reminder scheduled again for a restored deadline is recognized as sent.
function getNotificationId(reminder: DeadlineReminder, userId: string): string {
  return `${reminder.id}_${reminder.revisionDeadline}_${userId}`;
}

export async function sendDeadlineReminder(
  context: WriteContext,
  supervision: Supervision,
  reminder: DeadlineReminder,
): Promise<void> {
  const { chapterId, revisionDeadline } = reminder;
  const isApproaching = reminder.type === 'deadline_approaching';
  if (isApproaching && revisionDeadline <= context.now) {
    return;
  }

  const studentNotificationId = getNotificationId(reminder, supervision.studentId);
  const [chapter, sentNotification] = await Promise.all([
    context.transaction.getRecord(getCollection('chapters'), chapterId),
    context.transaction.getRecord(getCollection('notifications'), studentNotificationId),
  ]);
  if (!chapter || sentNotification) {
    return;
  }

  const recipientIds = isApproaching ? [supervision.studentId] : supervision.memberIds;
  for (const userId of recipientIds) {
    createNotification(context, supervision, {
      id: getNotificationId(reminder, userId),
      userId,
      type: 'deadline',
      refType: 'chapter',
      refId: chapterId,
      translationKey: isApproaching ? 'deadlineApproaching' : 'deadlinePassed',
      translationParams: { chapterTitle: chapter.title, revisionDeadline },
    });
  }
}
