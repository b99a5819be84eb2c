import { storeFile } from '@/dev/backend/file-fixture';
import { DAY_MS, HOUR_MS } from '@/domain/time';
import { runRecordTransaction } from '@/functions/src/database/record-transaction';
import { deleteExpiredUploads } from '@/functions/src/files/delete-expired-uploads';
import { deleteOrphanedChunks } from '@/functions/src/files/delete-orphaned-chunks';
import { getFileSize, retainFile } from '@/functions/src/files/stored-files';
import { listRecords } from '@/tests/support/records';

const key = 'supervision/drafts/draft';

function readFileSize() {
  return runRecordTransaction((transaction) => getFileSize(transaction, key));
}

beforeEach(() => storeFile(key, Buffer.from('%PDF'), 'application/pdf'));

it('deletes an upload that has no record after 24 hours', async () => {
  await deleteExpiredUploads(Date.now() + DAY_MS);

  expect(await readFileSize()).toBeNull();
});

it('keeps an upload that is 23 hours old', async () => {
  await deleteExpiredUploads(Date.now() + 23 * HOUR_MS);

  expect(await readFileSize()).toBe(4);
});

it('keeps a retained file', async () => {
  await runRecordTransaction(async (transaction) => retainFile(transaction, key));

  await deleteExpiredUploads(Date.now() + 365 * DAY_MS);

  expect(await readFileSize()).toBe(4);
});

it('keeps a new upload when the trigger for the expired one runs late', async () => {
  const [expiredFile] = await listRecords('storedFiles');
  await deleteExpiredUploads(Date.now() + DAY_MS);
  await storeFile(key, Buffer.from('%PDF-2'), 'application/pdf');

  await deleteOrphanedChunks(expiredFile, null);

  expect(await readFileSize()).toBe(6);
});
