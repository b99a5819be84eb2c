import { closeAllClients } from '@/dev/backend/signed-in-client';
import { runRecordTransaction } from '@/functions/src/database/record-transaction';
import { getFileSize, retainFile } from '@/functions/src/files/stored-files';
import { NetworkError } from '@/lib/network-error';
import {
  failNextRequest,
  listChunkIndexes,
  recordRequestUrls,
} from '@/tests/support/request-faults';
import {
  createRandomFile,
  createUploadFixture,
  hasStoredBytes,
} from '@/tests/support/upload-fixture';
import { waitUntil } from '@/tests/support/wait-until';

async function createInterruptedUpload() {
  const { store, key } = await createUploadFixture();
  const file = createRandomFile(10_000_000);
  const fractions = [];
  failNextRequest(/chunkIndex=9/, () => waitUntil(() => fractions.includes(0.9)));

  const upload = store.upload(file, key, (fraction) => fractions.push(fraction));
  await expect(upload).rejects.toBeInstanceOf(NetworkError);

  return { store, key, file };
}

afterEach(closeAllClients);

it('holds no complete file after the connection drops at 90%', async () => {
  const { key } = await createInterruptedUpload();

  expect(await runRecordTransaction((transaction) => getFileSize(transaction, key))).toBeNull();
});

it('sends only the missing chunk on a retry', async () => {
  const { store, key, file } = await createInterruptedUpload();
  const requestUrls = recordRequestUrls();

  await store.upload(file, key, jest.fn());

  expect(listChunkIndexes(requestUrls)).toEqual([9]);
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
  const requestUrls = recordRequestUrls();

  await store.upload(file, key, jest.fn());

  expect(listChunkIndexes(requestUrls)).toEqual([]);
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
