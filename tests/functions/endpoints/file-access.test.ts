import { closeAllClients } from '@/dev/backend/signed-in-client';
import { createStudent } from '@/dev/backend/supervision-fixture';
import { getAttachmentStorageKey } from '@/domain/files/storage-key';
import { MINUTE_MS } from '@/domain/time';
import { getCollection } from '@/functions/src/database/collections';
import { runRecordTransaction } from '@/functions/src/database/record-transaction';
import { readDownload } from '@/functions/src/files/downloads';
import { readFileBytes } from '@/functions/src/files/file-chunks';
import { createFileMetadata, retainFile } from '@/functions/src/files/stored-files';
import { listRecords } from '@/tests/support/records';
import {
  createFileStoreAs,
  createRandomFile,
  createUploadFixture,
  hasStoredBytes,
} from '@/tests/support/upload-fixture';
import { waitUntil } from '@/tests/support/wait-until';

const file = createRandomFile(100);
let store, key, lecturer, supervisionId, attachmentKey;

function archiveSupervision() {
  return getCollection('supervisions').doc(supervisionId).update({ status: 'archived' });
}

function expectRejection(promise, reason) {
  return expect(promise).rejects.toMatchObject({ name: 'CommandError', reason });
}

beforeEach(async () => {
  ({ store, key, lecturer, supervisionId } = await createUploadFixture());
  attachmentKey = getAttachmentStorageKey(supervisionId, `note-${supervisionId}`);
});

afterEach(closeAllClients);

describe('a new upload', () => {
  it('lets the student download an attachment from the lecturer', async () => {
    const lecturerStore = await createFileStoreAs(lecturer);

    await lecturerStore.upload(file, attachmentKey, jest.fn());

    expect(await hasStoredBytes(store, attachmentKey, file.bytes)).toBe(true);
  });

  it('rejects a draft from the lecturer', async () => {
    const lecturerStore = await createFileStoreAs(lecturer);

    await expectRejection(lecturerStore.upload(file, key, jest.fn()), 'forbidden');
  });

  it('rejects an attachment from the student', async () => {
    await expectRejection(store.upload(file, attachmentKey, jest.fn()), 'forbidden');
  });

  it('rejects an attachment for a note that already exists', async () => {
    await getCollection('notes').doc(`note-${supervisionId}`).set({ supervisionId });
    const lecturerStore = await createFileStoreAs(lecturer);

    await expectRejection(lecturerStore.upload(file, attachmentKey, jest.fn()), 'already_exists');
  });

  it('rejects a non-member', async () => {
    const outsiderStore = await createFileStoreAs(await createStudent());

    await expectRejection(outsiderStore.upload(file, key, jest.fn()), 'not_found');
  });

  it('rejects an ended supervision', async () => {
    await archiveSupervision();

    await expectRejection(store.upload(file, key, jest.fn()), 'supervision_inactive');
  });

  it('rejects the first byte over 2 GB in one supervision', async () => {
    const properties = { mimeType: 'application/pdf', sizeBytes: 2 * 1024 ** 3 - file.sizeBytes };
    await runRecordTransaction(async (transaction) =>
      createFileMetadata(transaction, attachmentKey, properties, Date.now()),
    );
    await store.upload(file, key, jest.fn());

    const upload = store.upload(createRandomFile(1), `${key}-2`, jest.fn());

    await expectRejection(upload, 'limit_exceeded');
  });
});

describe('an uploaded file', () => {
  beforeEach(() => store.upload(file, key, jest.fn()));

  it.each([
    ['overwritten', () => store.upload(createRandomFile(100), key, jest.fn())],
    ['replaced with another size', () => store.upload(createRandomFile(200), key, jest.fn())],
    ['removed', () => store.remove(key)],
  ])('cannot be %s once it is retained', async (_, changeFile) => {
    await runRecordTransaction(async (transaction) => retainFile(transaction, key));

    await expectRejection(changeFile(), 'already_exists');
  });

  it('has no URL for a non-member', async () => {
    const outsiderStore = await createFileStoreAs(await createStudent());

    await expectRejection(outsiderStore.getUrl(key), 'not_found');
  });

  it('stays downloadable after the supervision ends', async () => {
    await archiveSupervision();

    expect(await hasStoredBytes(store, key, file.bytes)).toBe(true);
  });

  it('is served as an attachment with nosniff', async () => {
    const response = await fetch(await store.getUrl(key));

    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-type': 'application/pdf',
      'content-disposition': 'attachment',
      'x-content-type-options': 'nosniff',
    });
  });

  it('has a URL that expires after 10 minutes', async () => {
    const downloadToken = (await store.getUrl(key)).split('/').at(-1);

    await expectRejection(readDownload(downloadToken, Date.now() + 10 * MINUTE_MS), 'not_found');
  });

  it('is not served by an earlier URL after its removal', async () => {
    const url = await store.getUrl(key);

    await store.remove(key);

    expect((await fetch(url)).status).toBe(404);
  });

  it.each([
    ['removed', () => store.remove(key)],
    ['replaced', () => store.upload(createRandomFile(200), key, jest.fn())],
  ])('has its chunks deleted when it is %s', async (_, changeFile) => {
    const [{ uploadId }] = await listRecords('storedFiles', { supervisionId });

    await changeFile();

    expect(await waitUntil(async () => (await readFileBytes(uploadId)).length === 0)).toBe(true);
  });
});
