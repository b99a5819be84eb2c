import type {
  CollectionReference,
  QueryDocumentSnapshot,
  Timestamp,
} from 'firebase-admin/firestore';

import type { Message } from '@/domain/messages/message';
import { decodeRecord, encodeRecord } from '@/domain/time-fields';
import { getCollection } from '@/functions/src/database/collections';

export interface OrderedMessage extends Message {
  /** Sorts as `orderBy('sentAt')` does: by the microseconds that `sentAt` drops, then by id. */
  sortKey: string;
}

/** For reads and updates only: `sortKey` is not a stored field. */
export function getOrderedMessageCollection(): CollectionReference<OrderedMessage> {
  return getCollection('messages').withConverter<OrderedMessage>({
    toFirestore: encodeRecord,
    fromFirestore(snapshot: QueryDocumentSnapshot) {
      const sentAt: Timestamp = snapshot.get('sentAt');
      const message = decodeRecord<Message>(snapshot.id, snapshot.data());

      // Timestamp.valueOf() returns a zero-padded string.
      return { ...message, sortKey: `${sentAt.valueOf()}/${snapshot.id}` };
    },
  });
}
