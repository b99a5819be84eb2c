import { useDeferredValue, useSyncExternalStore } from 'react';

import { useSession } from '@/contexts/session-context';
import { useIsOnline } from '@/hooks/use-is-online';
import type { SyncStatus } from '@/lib/cache/sync-tracker';

/** Until this is `ready`, a missing record may only be newer than the phone's copy. */
export function useSyncStatus(): SyncStatus {
  const { syncTracker } = useSession().liveQueries;
  const status = useSyncExternalStore(syncTracker.addListener, syncTracker.getStatus);
  // A screen's listeners start after its first render.
  const deferredStatus = useDeferredValue(status, 'loading');

  return useIsOnline() ? deferredStatus : 'offline';
}
