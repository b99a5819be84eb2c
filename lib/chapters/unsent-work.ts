import { collection, getDocsFromServer, query, where, type Firestore } from 'firebase/firestore';

import type { SupervisionRecord } from '@/domain/supervisions/supervision';
import { getUnsentKey } from '@/lib/storage/storage-keys';
import { deleteKeys, listKeys } from '@/lib/storage/versioned-storage';

function getKeyPrefix(uid: string): string {
  return getUnsentKey(uid, 'records/');
}

/** The key of unsent work that can be opened only while `record` exists. */
export function getRecordUnsentKey(
  uid: string,
  collectionName: 'chapters' | 'notes',
  record: SupervisionRecord,
  name: string,
): string {
  return `${getKeyPrefix(uid)}${collectionName}/${record.supervisionId}/${record.id}/${name}`;
}

async function isOrphanedKey(firestore: Firestore, uid: string, key: string): Promise<boolean> {
  const segments = key.slice(getKeyPrefix(uid).length).split('/');
  const [collectionName = '', supervisionId, recordId] = segments;

  // Reading the document gives permission-denied for a deleted record and an expired session alike.
  const snapshot = await getDocsFromServer(
    query(
      collection(firestore, collectionName),
      where('memberIds', 'array-contains', uid),
      where('supervisionId', '==', supervisionId),
    ),
  );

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
