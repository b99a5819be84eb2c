import { getDocsFromServer, type Firestore } from 'firebase/firestore';

import type { SupervisionRecord } from '@/domain/supervisions/supervision';
import { buildQuery } from '@/lib/cache/query-listener';
import { getUnsentKey } from '@/lib/storage/storage-keys';
import { deleteKeys, listKeys } from '@/lib/storage/versioned-storage';
import { getSupervisionRecordsQuery } from '@/lib/supervisions/supervision-queries';

type RecordCollection = 'chapters' | 'notes';

function getKeyPrefix(uid: string): string {
  return getUnsentKey(uid, 'records/');
}

/** The key of unsent work that can be opened only while `record` exists. */
export function getRecordUnsentKey(
  uid: string,
  collectionName: RecordCollection,
  record: SupervisionRecord,
  name: string,
): string {
  return `${getKeyPrefix(uid)}${collectionName}/${record.supervisionId}/${record.id}/${name}`;
}

async function isOrphanedKey(firestore: Firestore, uid: string, key: string): Promise<boolean> {
  const segments = key.slice(getKeyPrefix(uid).length).split('/');
  const [collectionName, supervisionId, recordId] = segments as [RecordCollection, string, string];
  const definition = getSupervisionRecordsQuery(collectionName, supervisionId);

  // Reading the document gives permission-denied for a deleted record and an expired session alike.
  const snapshot = await getDocsFromServer(buildQuery(firestore, uid, definition));

  return snapshot.docs.every(({ id }) => id !== recordId);
}

/** Deletes the unsent work of each record that the server has deleted, and returns its keys. */
export async function deleteOrphanedWork(firestore: Firestore, uid: string): Promise<string[]> {
  const orphanedKeys: string[] = [];

  for (const key of await listKeys(getKeyPrefix(uid))) {
    if (await isOrphanedKey(firestore, uid, key)) {
      orphanedKeys.push(key);
    }
  }

  await deleteKeys(orphanedKeys);
  return orphanedKeys;
}
