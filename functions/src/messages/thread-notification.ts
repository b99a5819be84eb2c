import type { Message } from '@/domain/messages/message';
import type { Notification } from '@/domain/notifications/notification';
import {
  getCounterpartId,
  getMemberName,
  type Supervision,
} from '@/domain/supervisions/supervision';
import { truncateText } from '@/domain/text';
import { getCollection } from '@/functions/src/database/collections';
import type { RecordTransaction } from '@/functions/src/database/record-transaction';
import type { PushContent } from '@/functions/src/push/send-notification-push';

const MAX_EXCERPT_LENGTH = 140;

export function getThreadNotificationId(supervisionId: string, userId: string): string {
  return `thread_${supervisionId}_${userId}`;
}

export function getThreadNotification(
  transaction: RecordTransaction,
  supervisionId: string,
  userId: string,
): Promise<Notification | null> {
  const id = getThreadNotificationId(supervisionId, userId);
  return transaction.getRecord(getCollection('notifications'), id);
}

export function getMessageExcerpt({ body }: Message): string {
  return truncateText(body.replace(/\s+/g, ' ').trim(), MAX_EXCERPT_LENGTH);
}

export function buildThreadNotification(supervision: Supervision, message: Message): PushContent {
  const userId = getCounterpartId(supervision, message.senderId);

  return {
    id: getThreadNotificationId(supervision.id, userId),
    userId,
    supervisionId: supervision.id,
    counterpartName: getMemberName(supervision, message.senderId),
    type: 'new_message',
    refType: 'thread',
    refId: supervision.id,
    translationKey: message.body === '' ? 'draftReferenceReceived' : 'messageReceived',
    translationParams: { excerpt: getMessageExcerpt(message) },
  };
}
