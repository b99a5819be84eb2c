import {
  addPushTokenListener,
  getDevicePushTokenAsync,
  unregisterForNotificationsAsync,
} from 'expo-notifications';

import type { Connectivity } from '@/lib/services';
import { loadValue, saveValue } from '@/lib/storage/versioned-storage';

const PENDING_INVALIDATION_KEY = 'push/pendingInvalidation';

interface PushTokenManager {
  getToken(): Promise<string | null>;
  /** Does not wait for the network: the invalidation is retried on each connection until it succeeds. */
  invalidateToken(): Promise<void>;
}

async function runPendingInvalidation(): Promise<void> {
  try {
    if (await loadValue<boolean>(PENDING_INVALIDATION_KEY)) {
      await unregisterForNotificationsAsync();
      await saveValue(PENDING_INVALIDATION_KEY, null);
    }
  } catch {
    // Android needs the network to delete a token. The key stays set for the next attempt.
  }
}

export function createPushTokenManager(connectivity: Connectivity): PushTokenManager {
  let lastAttempt = Promise.resolve();
  let emittedToken: string | null = null;

  function scheduleInvalidation(): void {
    lastAttempt = lastAttempt.then(runPendingInvalidation);
  }

  connectivity.addListener((isOnline) => {
    if (isOnline) {
      scheduleInvalidation();
    }
  });

  addPushTokenListener((token) => {
    emittedToken = token.data;
  });

  return {
    async getToken() {
      // A later retry would invalidate the token that this call returns.
      await lastAttempt;
      await saveValue(PENDING_INVALIDATION_KEY, null);

      try {
        const token = await getDevicePushTokenAsync();
        return token.data;
      } catch {
        // Android has no token without the network, Play services or google-services.json. After
        // one failure the call rejects until a restart, and only the listener gets a later token.
        return emittedToken;
      }
    },

    async invalidateToken() {
      emittedToken = null;
      await saveValue(PENDING_INVALIDATION_KEY, true);
      scheduleInvalidation();
    },
  };
}
