import { getFirestore } from 'firebase-admin/firestore';

import { runCommandAs } from '@/dev/backend/test-user';
import { waitUntil } from '@/tests/support/wait-until';

export function registerPushId(user) {
  return runCommandAs(user, 'registerPushId', { pushId: `fake-push-${user.uid}` });
}

/** Waits until the Functions emulator has sent `user` a push of `type`, and returns it. */
export function waitForPush(user, type) {
  const query = getFirestore().collection('devPushes').where('data.userId', '==', user.uid);

  return waitUntil(async () => {
    const { docs } = await query.get();
    return docs.map((document) => document.data()).find((push) => push.data.type === type);
  });
}
