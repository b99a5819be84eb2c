import type { Message } from '@/domain/messages/message';

/** The fields of a message that its sender chooses. */
export type NewMessage = Omit<Message, 'sentAt' | 'readAt'>;

/** `sent` lasts from the server's acknowledgement until the thread has the server's copy. */
export type QueueStatus = 'queued' | 'sent' | 'failed';

export interface QueuedMessage extends NewMessage {
  status: QueueStatus;
  /** The phone's time, raised where needed so that it increases with each message of the queue. */
  queuedAt: number;
}

/**
 * Returns the ids of the queued messages that `page`, the newest messages of one thread, replaces:
 * those that it holds, and those that were sent before them and have already left the page.
 */
export function listReplacedIds(queuedMessages: QueuedMessage[], page: Message[]): string[] {
  const pageIds = new Set(page.map(({ id }) => id));
  const newestMatch = queuedMessages.filter(({ id }) => pageIds.has(id)).at(-1);
  if (!newestMatch) {
    return [];
  }

  const wasSentEarlier = ({ status, supervisionId, queuedAt }: QueuedMessage): boolean =>
    status === 'sent' &&
    supervisionId === newestMatch.supervisionId &&
    queuedAt < newestMatch.queuedAt;

  return queuedMessages
    .filter((message) => pageIds.has(message.id) || wasSentEarlier(message))
    .map(({ id }) => id);
}
