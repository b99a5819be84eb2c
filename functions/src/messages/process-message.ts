import type { Message } from '@/domain/messages/message';
import type { PushSender } from '@/domain/notifications/push';
import { DAY_MS } from '@/domain/time';
import { getCollection, getTypedCollection } from '@/functions/src/database/collections';
import {
  runRecordTransaction,
  type RecordTransaction,
} from '@/functions/src/database/record-transaction';
import { getOrderedMessageCollection } from '@/functions/src/messages/ordered-messages';
import {
  buildThreadNotification,
  getThreadNotification,
} from '@/functions/src/messages/thread-notification';
import { updateThreadSummary } from '@/functions/src/messages/update-thread-summary';
import { createNotification } from '@/functions/src/notifications/create-notification';
import {
  sendNotificationPush,
  type PushContent,
} from '@/functions/src/push/send-notification-push';

/** Exceeds the period in which an event can be delivered again. */
const PROCESSED_MESSAGE_TTL_MS = 7 * DAY_MS;

interface ProcessedMessage {
  id: string;
  expiresAt: number;
}

async function hasNewerMessageFromSender({
  id,
  supervisionId,
  senderId,
}: Message): Promise<boolean> {
  const snapshot = await getCollection('messages')
    .where('supervisionId', '==', supervisionId)
    .where('senderId', '==', senderId)
    .orderBy('sentAt', 'desc')
    .limit(1)
    .get();

  return snapshot.docs[0]?.id !== id;
}

/** Returns the message's push if the trigger on notifications will not send it. */
async function applyMessage(
  transaction: RecordTransaction,
  { id, supervisionId }: Message,
  isSuperseded: boolean,
): Promise<PushContent | null> {
  const [message, supervision] = await Promise.all([
    transaction.getRecord(getOrderedMessageCollection(), id),
    transaction.getRecord(getCollection('supervisions'), supervisionId),
  ]);
  if (!message || !supervision) {
    return null;
  }

  const notification = buildThreadNotification(supervision, message);
  const shouldNotify = message.readAt === null && supervision.status === 'active';

  // The newer message's invocation writes the shared documents, so a burst does not contend.
  if (isSuperseded) {
    return shouldNotify ? notification : null;
  }

  const storedNotification = await getThreadNotification(
    transaction,
    supervisionId,
    notification.userId,
  );
  await updateThreadSummary(transaction, supervision, message);

  if (!shouldNotify) {
    return null;
  }

  if (storedNotification && storedNotification.createdAt >= message.sentAt) {
    return notification;
  }

  const context = { transaction, actorId: message.senderId, now: message.sentAt };
  createNotification(context, supervision, notification);
  return null;
}

/**
 * Updates the thread's summary and notification for a new message, and causes one push unless the
 * message is already read or the supervision has ended. Calls may repeat and arrive in any order.
 */
export async function processMessage(pushSender: PushSender, message: Message): Promise<void> {
  const processedMessages = getTypedCollection<ProcessedMessage>('processedMessages');
  const isSuperseded = await hasNewerMessageFromSender(message);

  const pushContent = await runRecordTransaction(async (transaction) => {
    if (await transaction.getRecord(processedMessages, message.id)) {
      return null;
    }

    const content = await applyMessage(transaction, message, isSuperseded);

    const expiresAt = Date.now() + PROCESSED_MESSAGE_TTL_MS;
    transaction.setRecord(processedMessages, { id: message.id, expiresAt });
    return content;
  });

  if (pushContent) {
    await sendNotificationPush(pushSender, pushContent);
  }
}
