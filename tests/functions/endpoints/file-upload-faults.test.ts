import { closeAllClients } from '@/dev/backend/signed-in-client';
import { runRecordTransaction } from '@/functions/src/database/record-transaction';
import { getFileSize, retainFile } from '@/functions/src/files/stored-files';
import { NetworkError } from '@/lib/network-error';
import {
  createRandomFile,
  createUploadFixture,
  hasStoredBytes,
} from '@/tests/support/upload-fixture';
import { waitUntil } from '@/tests/support/wait-until';

const originalFetch = globalThis.fetch;

function recordSentChunkIndexes() {
  const chunkIndexes = [];
  jest.spyOn(globalThis, 'fetch').mockImplementation((url, options) => {
    if (options?.method === 'PUT') {
      chunkIndexes.push(Number(new URL(url).searchParams.get('chunkIndex')));
    }
    return originalFetch(url, options);
  });
  return chunkIndexes;
}

async function createInterruptedUpload() {
  const { store, key } = await createUploadFixture();
  const file = createRandomFile(10_000_000);
  const fractions = [];
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => {
    if (url.endsWith('chunkIndex=9')) {
      await waitUntil(() => fractions.includes(0.9));
      throw new TypeError('Network request failed');
    }
    return originalFetch(url, options);
  });

  const upload = store.upload(file, key, (fraction) => fractions.push(fraction));
  await expect(upload).rejects.toBeInstanceOf(NetworkError);

  return { store, key, file };
}

afterEach(async () => {
  jest.restoreAllMocks();
  await closeAllClients();
});

it('holds no complete file after the connection drops at 90%', async () => {
  const { key } = await createInterruptedUpload();

  expect(await runRecordTransaction((transaction) => getFileSize(transaction, key))).toBeNull();
});

it('sends only the missing chunk on a retry', async () => {
  const { store, key, file } = await createInterruptedUpload();
  const chunkIndexes = recordSentChunkIndexes();

  await store.upload(file, key, jest.fn());

  expect(chunkIndexes).toEqual([9]);
  expect(await hasStoredBytes(store, key, file.bytes)).toBe(true);
});

it.each([
  ['createDraft failed', jest.fn()],
  ['the response to createDraft was lost', retainFile],
])('sends no chunk again when %s', async (_, applyCommand) => {
  const { store, key } = await createUploadFixture();
  const file = createRandomFile(1_500_000);
  await store.upload(file, key, jest.fn());
  await runRecordTransaction(async (transaction) => applyCommand(transaction, key));
  const chunkIndexes = recordSentChunkIndexes();

  await store.upload(file, key, jest.fn());

  expect(chunkIndexes).toEqual([]);
});

it('holds at most 4 MB that is read and unacknowledged', async () => {
  const { store, key } = await createUploadFixture();
  const file = createRandomFile(8_000_000);
  const pendingByteCounts = [];
  let acknowledgedByteCount = 0;
  const readBytes = (offset, length) => {
    pendingByteCounts.push(offset + length - acknowledgedByteCount);
    return file.readBytes(offset, length);
  };

  await store.upload({ ...file, readBytes }, key, (fraction) => {
    acknowledgedByteCount = fraction * file.sizeBytes;
  });

  expect(Math.max(...pendingByteCounts)).toBeLessThanOrEqual(4_000_000);
});
