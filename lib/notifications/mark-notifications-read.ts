import {
  collection,
  doc,
  getDocsFromServer,
  limit,
  query,
  updateDoc,
  where,
  writeBatch,
  type Firestore,
} from 'firebase/firestore';

import { getCacheKey } from '@/lib/storage/storage-keys';
import { listKeys, saveValue } from '@/lib/storage/versioned-storage';

const BATCH_SIZE = 500;

function getPendingReadKey(uid: string, notificationId: string): string {
  return getCacheKey(uid, `pendingNotificationReads/${notificationId}`);
}

/** The ids passed to `markNotificationRead` whose writes the server has not answered. */
export async function listPendingReadIds(uid: string): Promise<string[]> {
  const prefix = getPendingReadKey(uid, '');
  return (await listKeys(prefix)).map((key) => key.slice(prefix.length));
}

/** Offline, the promise stays pending and Firestore sends the write when it reconnects. */
export async function markNotificationRead(
  firestore: Firestore,
  uid: string,
  notificationId: string,
): Promise<void> {
  const storageKey = getPendingReadKey(uid, notificationId);
  const write = updateDoc(doc(firestore, 'notifications', notificationId), { read: true });

  try {
    await Promise.all([write, saveValue(storageKey, true)]);
  } finally {
    await saveValue(storageKey, null);
  }
}

export async function markAllNotificationsRead(firestore: Firestore, uid: string): Promise<void> {
  const snapshot = await getDocsFromServer(
    query(
      collection(firestore, 'notifications'),
      where('userId', '==', uid),
      where('read', '==', false),
      limit(BATCH_SIZE),
    ),
  );

  const batch = writeBatch(firestore);
  snapshot.forEach(({ ref }) => batch.update(ref, { read: true }));
  await batch.commit();

  if (snapshot.size === BATCH_SIZE) {
    await markAllNotificationsRead(firestore, uid);
  }
}
