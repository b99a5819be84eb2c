import { FirebaseError } from 'firebase/app';
import {
  doc,
  getDocFromServer,
  runTransaction,
  serverTimestamp,
  type Firestore,
} from 'firebase/firestore';

import type { NewMessage, QueueStatus } from '@/lib/chat/queued-message';
import type { CrashReporter } from '@/lib/services';

/** Only the security rules refuse a message permanently; any other error leaves it queued. */
async function resolveQueueStatus(
  sendRequest: () => Promise<unknown>,
  crashReporter: CrashReporter,
): Promise<QueueStatus> {
  try {
    await sendRequest();
    return 'sent';
  } catch (error) {
    const code = error instanceof FirebaseError ? error.code : null;
    if (code !== 'unavailable' && code !== 'deadline-exceeded') {
      crashReporter.reportError(error);
    }

    return code === 'permission-denied' ? 'failed' : 'queued';
  }
}

/** Makes one attempt to create the message, and returns its new status. It is safe to repeat. */
export async function sendMessage(
  firestore: Firestore,
  { id, supervisionId, memberIds, senderId, body, draftRef }: NewMessage,
  crashReporter: CrashReporter,
): Promise<QueueStatus> {
  const reference = doc(firestore, 'messages', id);
  const sentAt = serverTimestamp();
  const fields = { supervisionId, memberIds, senderId, body, draftRef, sentAt, readAt: null };

  // Unlike setDoc, a transaction leaves no pending write in the SDK, which would outlive a sign-out.
  const status = await resolveQueueStatus(
    () =>
      runTransaction(firestore, async (transaction) => transaction.set(reference, fields), {
        maxAttempts: 1,
      }),
    crashReporter,
  );

  // The rules also deny a repeat whose first acknowledgement was lost. Only then is it readable.
  return status === 'failed'
    ? resolveQueueStatus(() => getDocFromServer(reference), crashReporter)
    : status;
}
