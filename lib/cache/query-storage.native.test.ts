import AsyncStorage from '@react-native-async-storage/async-storage';

import { QueryStorage } from '@/lib/cache/query-storage';
import { getCacheKey, getUnsentKey } from '@/lib/storage/storage-keys';
import { loadValue, saveValue } from '@/lib/storage/versioned-storage';

const records = [{ id: 'chapter-1' }];

function createRecords(sizeBytes) {
  return [{ id: 'note-1', body: 'a'.repeat(sizeBytes) }];
}

async function overflowCache(storage, pinnedHashes) {
  for (const queryHash of ['first', 'second', 'third']) {
    await storage.saveRecords(queryHash, createRecords(1_500_000), pinnedHashes);
  }
}

async function listStoredHashes(storage) {
  const hashes = ['first', 'second', 'third'];
  const results = await Promise.all(hashes.map((hash) => storage.loadRecords(hash)));
  return hashes.filter((_, index) => results[index]);
}

beforeEach(() => AsyncStorage.clear());

it('loads the records that an earlier instance saved', async () => {
  await new QueryStorage('ayu').saveRecords('chapters', records, []);

  expect(await new QueryStorage('ayu').loadRecords('chapters')).toEqual(records);
});

it("does not load another account's records", async () => {
  await new QueryStorage('ayu').saveRecords('chapters', records, []);

  expect(await new QueryStorage('bagas').loadRecords('chapters')).toBeNull();
});

it('treats an unreadable entry as absent', async () => {
  await AsyncStorage.setItem(getCacheKey('ayu', 'chapters'), '{"formatVersion":1,"val');

  expect(await new QueryStorage('ayu').loadRecords('chapters')).toBeNull();
});

it('evicts the oldest entry when the cache is full', async () => {
  const storage = new QueryStorage('ayu');

  await overflowCache(storage, []);

  expect(await listStoredHashes(storage)).toEqual(['second', 'third']);
});

it('does not evict a pinned entry', async () => {
  const storage = new QueryStorage('ayu');

  await overflowCache(storage, ['first']);

  expect(await listStoredHashes(storage)).toEqual(['first', 'third']);
});

it('does not store an entry that Android could not read back', async () => {
  const storage = new QueryStorage('ayu');

  await storage.saveRecords('notes', createRecords(2_000_000), []);

  expect(await storage.loadRecords('notes')).toBeNull();
});

it('leaves unsent work when it clears the cache', async () => {
  await saveValue(getUnsentKey('ayu', 'review'), 'Cite a source.');

  await new QueryStorage('ayu').clearCache();

  expect(await loadValue(getUnsentKey('ayu', 'review'))).toBe('Cite a source.');
});
