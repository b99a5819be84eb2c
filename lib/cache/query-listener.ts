import {
  collection,
  doc,
  limit,
  onSnapshot,
  orderBy,
  query,
  where,
  type Firestore,
  type Query,
  type QueryConstraint,
  type QueryDocumentSnapshot,
  type SnapshotMetadata,
} from 'firebase/firestore';

import { decodeRecord } from '@/domain/time-fields';
import type { CachedRecord, CollectionName, QueryDefinition } from '@/lib/cache/live-query';

interface QueryObserver {
  onRecords(records: CachedRecord[]): void;
  onUnreachable(): void;
  onError(error: Error): void;
}

// Without metadata changes, the server's confirmation of an empty result never arrives.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

/** The security rules refuse a query that lacks this filter. */
function createAccessFilter(collectionName: CollectionName, uid: string): QueryConstraint {
  switch (collectionName) {
    case 'inviteCodes':
      return where('lecturerId', '==', uid);
    case 'notifications':
      return where('userId', '==', uid);
    default:
      return where('memberIds', 'array-contains', uid);
  }
}

export function buildQuery(firestore: Firestore, uid: string, definition: QueryDefinition): Query {
  const constraints = [createAccessFilter(definition.collection, uid)];

  for (const filter of definition.filters ?? []) {
    constraints.push(where(...filter));
  }
  if (definition.newestFirstBy) {
    constraints.push(orderBy(definition.newestFirstBy, 'desc'));
  }
  if (definition.limit) {
    constraints.push(limit(definition.limit));
  }

  return query(collection(firestore, definition.collection), ...constraints);
}

/** Reports each result that the server has confirmed. Returns the unsubscribe function. */
export function addQueryListener(
  firestore: Firestore,
  uid: string,
  definition: QueryDefinition,
  observer: QueryObserver,
): () => void {
  const decodedRecords = new Map<string, CachedRecord>();

  function getDecodedRecord(document: QueryDocumentSnapshot): CachedRecord {
    const record =
      decodedRecords.get(document.id) ?? decodeRecord<CachedRecord>(document.id, document.data());
    decodedRecords.set(document.id, record);
    return record;
  }

  function reportResult(documents: QueryDocumentSnapshot[], metadata: SnapshotMetadata): void {
    // Offline, Firestore emits an empty result with fromCache=true; it must not replace a copy.
    if (metadata.fromCache && documents.length === 0) {
      observer.onUnreachable();
    } else if (!metadata.fromCache && !metadata.hasPendingWrites) {
      observer.onRecords(documents.map(getDecodedRecord));
    }
  }

  if (definition.documentId) {
    return onSnapshot(
      doc(firestore, definition.collection, definition.documentId),
      LISTEN_OPTIONS,
      (snapshot) => {
        decodedRecords.clear();
        reportResult(snapshot.exists() ? [snapshot] : [], snapshot.metadata);
      },
      observer.onError,
    );
  }

  return onSnapshot(
    buildQuery(firestore, uid, definition),
    LISTEN_OPTIONS,
    (snapshot) => {
      snapshot.docChanges().forEach((change) => decodedRecords.delete(change.doc.id));
      reportResult(snapshot.docs, snapshot.metadata);
    },
    observer.onError,
  );
}
