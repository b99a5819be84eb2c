import { getFirestore } from 'firebase-admin/firestore';

import { runCommandAs } from '@/dev/backend/test-user';
import { waitUntil } from '@/tests/support/wait-until';

export function registerPushId(user) {
  return runCommandAs(user, 'registerPushId', { pushId: `fake-push-${user.uid}` });
}

/** Waits until the Functions emulator has sent `user` a push of `type`, and returns it. */
export function waitForPush(user, type) {
  const query = getFirestore()
    .collection('devPushes')
    .where('data.userId', '==', user.uid)
    .where('data.type', '==', type);

  return waitUntil(async () => (await query.get()).docs[0]?.data());
}
