import { notifyManager } from '@tanstack/react-query';

import type { QueryDefinition } from '@/lib/cache/live-query';

/** `ready` once the server has answered. Until then the data, if any, is the phone's copy. */
export type SyncStatus = 'loading' | 'offline' | 'ready';

/** Combines the sync statuses of an account's listeners. */
export class SyncTracker {
  private readonly pendingStatuses = new Map<QueryDefinition, SyncStatus>();
  private readonly listeners = new Set<() => void>();

  readonly getStatus = (): SyncStatus => {
    const statuses = [...this.pendingStatuses.values()];
    return statuses.includes('offline') ? 'offline' : (statuses[0] ?? 'ready');
  };

  readonly addListener = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  setStatus(definition: QueryDefinition, status: SyncStatus): void {
    if (status === 'ready') {
      this.pendingStatuses.delete(definition);
    } else {
      this.pendingStatuses.set(definition, status);
    }

    // React Query's queue delivers the status after the records that it confirms.
    this.listeners.forEach((listener) => notifyManager.schedule(listener));
  }
}
