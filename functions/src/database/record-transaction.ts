import {
  getFirestore,
  type CollectionReference,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';

import { encodeRecord } from '@/domain/time-fields';
import type { StoredRecord } from '@/functions/src/database/collections';

/** A Firestore transaction over typed records. Every read must precede the first write. */
export class RecordTransaction {
  constructor(private readonly transaction: Transaction) {}

  async getRecord<Data>(collection: CollectionReference<Data>, id: string): Promise<Data | null> {
    const snapshot = await this.transaction.get(collection.doc(id));
    return snapshot.data() ?? null;
  }

  async listRecords<Data>(query: Query<Data>): Promise<Data[]> {
    const snapshot = await this.transaction.get(query);
    return snapshot.docs.map((document) => document.data());
  }

  setRecord<Data extends StoredRecord>(
    collection: CollectionReference<Data>,
    record: NoInfer<Data>,
  ): void {
    this.transaction.set(collection.doc(record.id), record);
  }

  updateRecord<Data>(
    collection: CollectionReference<Data>,
    id: string,
    changes: NoInfer<Partial<Data>>,
  ): void {
    // Unlike set(), update() does not call the collection's converter.
    this.transaction.update(collection.doc(id).withConverter(null), encodeRecord(changes));
  }

  deleteRecord<Data>(collection: CollectionReference<Data>, id: string): void {
    this.transaction.delete(collection.doc(id));
  }
}

/** What code that writes records needs, in a command, a trigger or a scheduled job. */
export interface WriteContext {
  transaction: RecordTransaction;
  /** The caller's uid, or `SYSTEM_ACTOR_ID`. */
  actorId: string;
  now: number;
}

export function runRecordTransaction<Result>(
  operation: (transaction: RecordTransaction) => Promise<Result>,
): Promise<Result> {
  return getFirestore().runTransaction((transaction) =>
    operation(new RecordTransaction(transaction)),
  );
}
