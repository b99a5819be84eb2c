import AsyncStorage from '@react-native-async-storage/async-storage';

import type { CachedRecord } from '@/lib/cache/live-query';
import { getCacheKey } from '@/lib/storage/storage-keys';
import {
  deleteKeys,
  listKeys,
  loadValue,
  saveValue,
  serializeValue,
} from '@/lib/storage/versioned-storage';

// Android's AsyncStorage holds 6 MB, which the cache shares with unsent work, and cannot read back
// a value over about 2 MB.
const MAX_CACHE_BYTES = 3_800_000;
const MAX_ENTRY_BYTES = 1_800_000;

interface IndexEntry {
  key: string;
  sizeBytes: number;
}

/** One account's query results in AsyncStorage. The least recently written are evicted first. */
export class QueryStorage {
  private lastWrite: Promise<unknown> = Promise.resolve();

  constructor(private readonly uid: string) {}

  async loadRecords(queryHash: string): Promise<CachedRecord[] | null> {
    const records = await loadValue<CachedRecord[]>(getCacheKey(this.uid, queryHash));
    return Array.isArray(records) ? records : null;
  }

  /** Evicts other entries to make room, but none of `pinnedHashes`. */
  saveRecords(queryHash: string, records: CachedRecord[], pinnedHashes: string[]): Promise<void> {
    const key = getCacheKey(this.uid, queryHash);
    const pinnedKeys = pinnedHashes.map((hash) => getCacheKey(this.uid, hash));

    return this.enqueueWrite(() => this.writeEntry(key, serializeValue(records), pinnedKeys));
  }

  clearCache(): Promise<void> {
    return this.enqueueWrite(async () => deleteKeys(await listKeys(getCacheKey(this.uid))));
  }

  private enqueueWrite(write: () => Promise<void>): Promise<void> {
    const result = this.lastWrite.then(write);
    this.lastWrite = Promise.allSettled([result]);
    return result;
  }

  private async writeEntry(key: string, json: string, pinnedKeys: string[]): Promise<void> {
    const sizeBytes = new TextEncoder().encode(key + json).length;
    if (sizeBytes > MAX_ENTRY_BYTES) {
      await deleteKeys([key]);
      return;
    }

    const indexKey = getCacheKey(this.uid, 'index');
    const index = (await loadValue<IndexEntry[]>(indexKey)) ?? [];
    const otherEntries = index.filter((entry) => entry.key !== key);

    let totalBytes = otherEntries.reduce((sum, entry) => sum + entry.sizeBytes, sizeBytes);
    const evictedKeys: string[] = [];
    for (const entry of otherEntries) {
      if (totalBytes > MAX_CACHE_BYTES && !pinnedKeys.includes(entry.key)) {
        evictedKeys.push(entry.key);
        totalBytes -= entry.sizeBytes;
      }
    }

    const retainedEntries = otherEntries.filter((entry) => !evictedKeys.includes(entry.key));
    await deleteKeys(evictedKeys);
    await saveValue(indexKey, [...retainedEntries, { key, sizeBytes }]);
    await AsyncStorage.setItem(key, json);
  }
}
