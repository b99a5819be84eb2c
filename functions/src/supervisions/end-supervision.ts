import type { Chapter } from '@/domain/chapters/chapter';
import type { Notification } from '@/domain/notifications/notification';
import type { Supervision, SupervisionStatus } from '@/domain/supervisions/supervision';
import { listOrderedChapters } from '@/functions/src/chapters/chapter-order';
import { getCollection } from '@/functions/src/database/collections';
import type { WriteContext } from '@/functions/src/database/record-transaction';
import {
  cancelFutureMeetings,
  loadSupervisionSchedule,
  type SupervisionSchedule,
} from '@/functions/src/meetings/cancel-future-meetings';

/** An active supervision and the records that change when it ends. */
interface ActiveRecords {
  supervision: Supervision;
  chapters: Chapter[];
  schedule: SupervisionSchedule;
  unreadNotifications: Notification[];
}

export async function loadActiveRecords(
  context: WriteContext,
  supervision: Supervision,
): Promise<ActiveRecords> {
  const [chapters, schedule, unreadNotifications] = await Promise.all([
    listOrderedChapters(context.transaction, supervision.id),
    loadSupervisionSchedule(context, supervision.id),
    context.transaction.listRecords(
      getCollection('notifications')
        .where('supervisionId', '==', supervision.id)
        .where('read', '==', false),
    ),
  ]);

  return { supervision, chapters, schedule, unreadNotifications };
}

export function endSupervision(
  context: WriteContext,
  { supervision, chapters, schedule, unreadNotifications }: ActiveRecords,
  status: Exclude<SupervisionStatus, 'active'>,
): void {
  const { transaction } = context;

  transaction.updateRecord(getCollection('supervisions'), supervision.id, { status });
  cancelFutureMeetings(context, supervision, schedule);

  for (const chapter of chapters) {
    transaction.updateRecord(getCollection('chapters'), chapter.id, { isActive: false });
  }

  for (const notification of unreadNotifications) {
    transaction.updateRecord(getCollection('notifications'), notification.id, { read: true });
  }
}
