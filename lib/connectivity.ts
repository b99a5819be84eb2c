import { onlineManager } from '@tanstack/react-query';
import { disableNetwork, enableNetwork } from 'firebase/firestore';

import type { Services } from '@/lib/services';

export class OfflineError extends Error {
  override readonly name = 'OfflineError';
}

export function assertOnline(): void {
  if (!onlineManager.isOnline()) {
    throw new OfflineError('isOnline=false, expected a network connection');
  }
}

/** Passes the phone's connectivity to React Query and Firestore. Returns the unsubscribe function. */
export function forwardConnectivity({ connectivity, firebase }: Services): () => void {
  return connectivity.addListener((isOnline) => {
    if (isOnline === onlineManager.isOnline()) {
      return;
    }

    // Left alone, Firestore reconnects only after its backoff, which can exceed 20 seconds.
    void (isOnline ? enableNetwork(firebase.firestore) : disableNetwork(firebase.firestore));
    onlineManager.setOnline(isOnline);
  });
}
