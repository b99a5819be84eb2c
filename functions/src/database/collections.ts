import {
  getFirestore,
  type CollectionReference,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';

import type { ReadableRecords } from '@/domain/records';
import { decodeRecord, encodeRecord } from '@/domain/time-fields';

export interface StoredRecord {
  id: string;
}

/** Returns a typed collection whose records hold times as epoch milliseconds. */
export function getTypedCollection<Data extends StoredRecord>(
  collectionName: string,
): CollectionReference<Data> {
  return getFirestore()
    .collection(collectionName)
    .withConverter<Data>({
      toFirestore: (record: Data) => encodeRecord(record),
      fromFirestore: (snapshot: QueryDocumentSnapshot) =>
        decodeRecord(snapshot.id, snapshot.data()),
    });
}

/** A filter on a time field takes a Date: `where('endAt', '<=', new Date(now))`. */
export function getCollection<Name extends keyof ReadableRecords>(
  collectionName: Name,
): CollectionReference<ReadableRecords[Name]> {
  return getTypedCollection(collectionName);
}
