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

const BATCH_SIZE = 500;

/** Offline, the promise stays pending and Firestore sends the write when it reconnects. */
export function markNotificationRead(firestore: Firestore, notificationId: string): Promise<void> {
  return updateDoc(doc(firestore, 'notifications', notificationId), { read: true });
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
