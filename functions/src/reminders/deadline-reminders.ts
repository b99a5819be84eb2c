import type { Chapter } from '@/domain/chapters/chapter';
import { DEADLINE_REMINDER_TYPES, type DeadlineReminderType } from '@/domain/reminders/reminder';
import { DAY_MS } from '@/domain/time';
import type { WriteContext } from '@/functions/src/database/record-transaction';
import { getReminderCollection } from '@/functions/src/reminders/reminder-collection';

const LEAD_MS: Record<DeadlineReminderType, number> = {
  deadline_approaching: DAY_MS,
  deadline_passed: 0,
};

function getReminderId(chapterId: string, type: DeadlineReminderType): string {
  return `${type}_${chapterId}`;
}

export function deleteDeadlineReminders({ transaction }: WriteContext, chapterId: string): void {
  for (const type of DEADLINE_REMINDER_TYPES) {
    transaction.deleteRecord(getReminderCollection(), getReminderId(chapterId, type));
  }
}

/**
 * Replaces the reminders of `chapter`, which must hold its new `revisionDeadline` and
 * `lastDecision`. A restored deadline can schedule a reminder that was already sent;
 * `sendDeadlineReminder` drops that duplicate.
 */
export function scheduleDeadlineReminders(context: WriteContext, chapter: Chapter): void {
  const { id: chapterId, supervisionId, revisionDeadline, lastDecision } = chapter;
  if (revisionDeadline === null) {
    deleteDeadlineReminders(context, chapterId);
    return;
  }

  const decidedAt = lastDecision?.decidedAt ?? context.now;

  for (const type of DEADLINE_REMINDER_TYPES) {
    const id = getReminderId(chapterId, type);
    const dueAt = revisionDeadline - LEAD_MS[type];

    if (dueAt < decidedAt) {
      context.transaction.deleteRecord(getReminderCollection(), id);
    } else {
      const reminder = { id, type, supervisionId, chapterId, revisionDeadline, dueAt };
      context.transaction.setRecord(getReminderCollection(), reminder);
    }
  }
}
