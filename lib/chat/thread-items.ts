import { isSameDay } from 'date-fns/isSameDay';
import { startOfDay } from 'date-fns/startOfDay';

import type { Message } from '@/domain/messages/message';
import type { QueuedMessage, QueueStatus } from '@/lib/chat/queued-message';

export type ThreadMessage = Message | QueuedMessage;

export type MessageStatus = QueueStatus | 'read';

export type ThreadItem =
  | { type: 'day'; id: string; timestamp: number }
  | { type: 'message'; id: string; message: ThreadMessage };

export function getMessageStatus(message: ThreadMessage): MessageStatus {
  if ('status' in message) {
    return message.status;
  }

  return message.readAt === null ? 'sent' : 'read';
}

/** Oldest first: the server's order, then the queue's. The phone's clock affects neither. */
export function mergeThreadMessages(
  newestFirstMessages: Message[],
  queuedMessages: QueuedMessage[],
): ThreadMessage[] {
  const serverIds = new Set(newestFirstMessages.map(({ id }) => id));
  const oldestFirstMessages = [...newestFirstMessages].reverse();

  return [...oldestFirstMessages, ...queuedMessages.filter(({ id }) => !serverIds.has(id))];
}

/**
 * Puts a separator before each day's first message. The oldest loaded message gets one only at the
 * thread's start: otherwise the next page would move the separator, and the scroll anchor with it.
 */
export function buildThreadItems(messages: ThreadMessage[], isStartLoaded: boolean): ThreadItem[] {
  const items: ThreadItem[] = [];
  let previousTimestamp = 0;

  for (const message of messages) {
    // A slow clock must not start an earlier day below a later one.
    const timestamp =
      'sentAt' in message ? message.sentAt : Math.max(message.queuedAt, previousTimestamp);
    const startsDay = items.length === 0 ? isStartLoaded : !isSameDay(timestamp, previousTimestamp);

    if (startsDay) {
      items.push({ type: 'day', id: startOfDay(timestamp).toISOString(), timestamp });
    }
    items.push({ type: 'message', id: message.id, message });
    previousTimestamp = timestamp;
  }

  return items;
}
