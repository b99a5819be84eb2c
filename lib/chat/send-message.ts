import { FirebaseError } from 'firebase/app';
import { doc, getDocFromServer, serverTimestamp, setDoc, type Firestore } from 'firebase/firestore';

import type { NewMessage, QueueStatus } from '@/lib/chat/queued-message';
import type { CrashReporter } from '@/lib/services';

/**
 * Creates the message and returns its new status. It is safe to repeat, and stays pending while
 * the server is unreachable.
 */
export async function sendMessage(
  firestore: Firestore,
  { id, supervisionId, memberIds, senderId, body, draftRef }: NewMessage,
  crashReporter: CrashReporter,
): Promise<QueueStatus> {
  const reference = doc(firestore, 'messages', id);
  const sentAt = serverTimestamp();
  const fields = { supervisionId, memberIds, senderId, body, draftRef, sentAt, readAt: null };

  // Not runTransaction: its commit has no timeout, and blocks every listener until it settles.
  try {
    // The rules also deny a repeat whose first acknowledgement was lost. Only then is it readable.
    await setDoc(reference, fields).catch(() => getDocFromServer(reference));
    return 'sent';
  } catch (error) {
    const code = error instanceof FirebaseError ? error.code : null;
    if (code !== 'unavailable') {
      crashReporter.reportError(error);
    }

    return code === 'permission-denied' ? 'failed' : 'queued';
  }
}
