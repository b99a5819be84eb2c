import {
  hashKey,
  replaceEqualDeep,
  timeoutManager,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';

import { MINUTE_MS } from '@/domain/time';
import type { CachedRecord, QueryDefinition, QueryState } from '@/lib/cache/live-query';
import { addQueryListener } from '@/lib/cache/query-listener';
import { QueryStorage } from '@/lib/cache/query-storage';
import { SyncTracker } from '@/lib/cache/sync-tracker';
import type { Services } from '@/lib/services';

/** A listener outlives its last screen by this long, so that going back reads no document again. */
const LISTENER_IDLE_TIMEOUT_MS = 2 * MINUTE_MS;

type RecordsState = QueryState<CachedRecord[]>;

interface Subscription {
  definition: QueryDefinition;
  observerCount: number;
  removeListener: () => void;
  idleTimer?: ReturnType<typeof timeoutManager.setTimeout>;
}

/** Keeps the identity of each unchanged record, so that its row does not render again. */
function reuseEqualRecords(previous: CachedRecord[], next: CachedRecord[]): CachedRecord[] {
  const previousById = new Map(previous.map((record) => [record.id, record]));
  const records = next.map((record) => replaceEqualDeep(previousById.get(record.id), record));

  const isUnchanged =
    records.length === previous.length &&
    records.every((record, index) => record === previous[index]);
  return isUnchanged ? previous : records;
}

/** Feeds one account's queries into React Query: the phone's copy first, then the server's. */
export class LiveQueryStore {
  readonly syncTracker = new SyncTracker();
  private readonly subscriptions = new Map<string, Subscription>();
  private readonly storage: QueryStorage;
  private isClosed = false;

  constructor(
    private readonly uid: string,
    private readonly queryClient: QueryClient,
    private readonly services: Pick<Services, 'firebase' | 'crashReporter'>,
  ) {
    this.storage = new QueryStorage(uid);
  }

  getQueryKey(definition: QueryDefinition): QueryKey {
    return [this.uid, definition];
  }

  /** Loads the phone's copy, unless the server has answered first. */
  async restoreQuery(definition: QueryDefinition): Promise<void> {
    if (this.getState(definition)) {
      return;
    }

    const records = await this.storage.loadRecords(hashKey([definition]));

    const state = this.getState(definition);
    if (records && state?.status !== 'ready') {
      this.setState(definition, { status: 'ready', data: records });
    } else if (!state) {
      this.setState(definition, { status: 'loading' });
    }
  }

  /** Keeps a query live until the returned function is called. Observers share one listener. */
  observeQuery(definition: QueryDefinition): () => void {
    const queryHash = hashKey([definition]);
    const subscription = this.subscriptions.get(queryHash) ?? this.createSubscription(definition);

    this.subscriptions.set(queryHash, subscription);
    subscription.observerCount += 1;
    timeoutManager.clearTimeout(subscription.idleTimer);

    return () => {
      subscription.observerCount -= 1;
      if (subscription.observerCount === 0 && !this.isClosed) {
        subscription.idleTimer = timeoutManager.setTimeout(() => {
          subscription.removeListener();
          this.subscriptions.delete(queryHash);
        }, LISTENER_IDLE_TIMEOUT_MS);
      }
    };
  }

  /** Firestore ends a listener at its first error. */
  retryFailedQueries(): void {
    for (const subscription of this.subscriptions.values()) {
      if (this.getState(subscription.definition)?.status === 'error') {
        this.setState(subscription.definition, { status: 'loading' });
        subscription.removeListener = this.addListener(subscription.definition);
      }
    }
  }

  /** Ends every listener and deletes the account's data from memory and from the phone. */
  closeAndClear(): Promise<void> {
    this.isClosed = true;
    for (const subscription of this.subscriptions.values()) {
      timeoutManager.clearTimeout(subscription.idleTimer);
      subscription.removeListener();
    }

    this.queryClient.removeQueries({ queryKey: [this.uid] });
    return this.storage.clearCache();
  }

  private createSubscription(definition: QueryDefinition): Subscription {
    void this.restoreQuery(definition);
    return { definition, observerCount: 0, removeListener: this.addListener(definition) };
  }

  private addListener(definition: QueryDefinition): () => void {
    this.syncTracker.setStatus(definition, 'loading');

    const removeListener = addQueryListener(
      this.services.firebase.firestore,
      this.uid,
      definition,
      {
        onRecords: (records) => {
          this.updateRecords(definition, records);
          this.syncTracker.setStatus(definition, 'ready');
        },
        onUnreachable: () => {
          this.syncTracker.setStatus(definition, 'offline');
          if (this.getState(definition)?.status !== 'ready') {
            this.setState(definition, { status: 'offline' });
          }
        },
        onError: (error) => {
          this.services.crashReporter.reportError(error);
          this.setState(definition, { status: 'error' });
          this.syncTracker.setStatus(definition, 'ready');
        },
      },
    );

    return () => {
      removeListener();
      this.syncTracker.setStatus(definition, 'ready');
    };
  }

  private updateRecords(definition: QueryDefinition, serverRecords: CachedRecord[]): void {
    const previous = this.getState(definition)?.data;
    const records = previous ? reuseEqualRecords(previous, serverRecords) : serverRecords;
    if (records === previous) {
      return;
    }

    this.setState(definition, { status: 'ready', data: records });

    if (!definition.isTransient) {
      this.storage
        .saveRecords(hashKey([definition]), records, this.listObservedHashes())
        .catch((error) => this.services.crashReporter.reportError(error));
    }
  }

  private listObservedHashes(): string[] {
    return [...this.subscriptions]
      .filter(([, subscription]) => subscription.observerCount > 0)
      .map(([queryHash]) => queryHash);
  }

  private getState(definition: QueryDefinition): RecordsState | undefined {
    return this.queryClient.getQueryData(this.getQueryKey(definition));
  }

  private setState(definition: QueryDefinition, state: RecordsState): void {
    this.queryClient.setQueryData(this.getQueryKey(definition), state);
  }
}
