import type { PushMessage } from '@/domain/notifications/push';

export type DeliveryChannel = 'firestore' | 'push';

/** A notification can arrive through either channel or through both, in any order. */
export class DeliveryDeduplicator {
  private readonly countsByKey = new Map<string, Record<DeliveryChannel, number>>();

  /** Returns false if the other channel has already delivered `message`. */
  recordDelivery({ data, body }: PushMessage, channel: DeliveryChannel): boolean {
    // A thread's messages share one notificationId and can repeat a text, hence the counts.
    const key = data.refType === 'thread' ? `${data.notificationId}:${body}` : data.notificationId;
    const counts = this.countsByKey.get(key) ?? { firestore: 0, push: 0 };
    const deliveredCount = Math.max(counts.firestore, counts.push);

    counts[channel] += 1;
    this.countsByKey.set(key, counts);

    return counts[channel] > deliveredCount;
  }
}
