import type { Supervision } from '@/domain/supervisions/supervision';
import { getCollection } from '@/functions/src/database/collections';
import type { RecordTransaction } from '@/functions/src/database/record-transaction';
import {
  getOrderedMessageCollection,
  type OrderedMessage,
} from '@/functions/src/messages/ordered-messages';
import { getMessageExcerpt } from '@/functions/src/messages/thread-notification';

/** Advances `lastMessage` and `lastStudentActivityAt` to `message`. It reads, then writes. */
export async function updateThreadSummary(
  transaction: RecordTransaction,
  supervision: Supervision,
  message: OrderedMessage,
): Promise<void> {
  const { id, senderId, sentAt, sortKey } = message;
  const lastMessage =
    supervision.lastMessage &&
    (await transaction.getRecord(getOrderedMessageCollection(), supervision.lastMessage.id));

  const changes: Partial<Supervision> = {};
  if (!lastMessage || sortKey > lastMessage.sortKey) {
    changes.lastMessage = { id, senderId, excerpt: getMessageExcerpt(message), sentAt };
  }
  if (senderId === supervision.studentId && sentAt > supervision.lastStudentActivityAt) {
    changes.lastStudentActivityAt = sentAt;
  }

  if (Object.keys(changes).length > 0) {
    transaction.updateRecord(getCollection('supervisions'), supervision.id, changes);
  }
}
