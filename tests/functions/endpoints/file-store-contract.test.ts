import { closeAllClients } from '@/dev/backend/signed-in-client';
import { createFakeFileStore } from '@/dev/fakeFileStore';
import { MAX_FILE_SIZE_BYTES } from '@/domain/files/validate-file';
import {
  createRandomFile,
  createUploadFixture,
  hasStoredBytes,
} from '@/tests/support/upload-fixture';

afterEach(closeAllClients);

describe.each([
  ['HTTP file store', createUploadFixture],
  ['fake file store', () => ({ store: createFakeFileStore(), key: 'supervision/drafts/draft' })],
])('%s', (_, createFixture) => {
  let store;
  let key;

  beforeEach(async () => {
    ({ store, key } = await createFixture());
  });

  it.each([1, 1_000_000, MAX_FILE_SIZE_BYTES])('returns %d bytes unchanged', async (sizeBytes) => {
    const file = createRandomFile(sizeBytes, '[REVISI] Bab 3 #2 100% final?.pdf');

    await store.upload(file, key, jest.fn());

    expect(await hasStoredBytes(store, key, file.bytes)).toBe(true);
  });

  it('reports increasing progress that ends at 1', async () => {
    const fractions = [];

    await store.upload(createRandomFile(2_500_000), key, (fraction) => fractions.push(fraction));

    expect(fractions[0]).toBeLessThan(1);
    expect(fractions).toEqual(fractions.toSorted());
    expect(fractions.at(-1)).toBe(1);
  });

  it.each([
    ['too_large', 'Bab 1.pdf', MAX_FILE_SIZE_BYTES + 1],
    ['empty', 'Bab 1.pdf', 0],
    ['unsupported_type', 'scan.jpg', 200_000],
    ['unknown_type', 'DOC-20270104-WA0003.', 200_000],
  ])('rejects with reason=%s before it reads the file', async (reason, name, sizeBytes) => {
    const file = { name, mimeType: null, sizeBytes, readBytes: jest.fn() };

    await expect(store.upload(file, key, jest.fn())).rejects.toMatchObject({ reason });

    expect(file.readBytes).not.toHaveBeenCalled();
  });

  it.each([100, 200])('replaces 100 uploaded bytes with %d other bytes', async (sizeBytes) => {
    await store.upload(createRandomFile(100), key, jest.fn());
    const file = createRandomFile(sizeBytes);

    await store.upload(file, key, jest.fn());

    expect(await hasStoredBytes(store, key, file.bytes)).toBe(true);
  });

  it('gives no URL for an aborted upload', async () => {
    const controller = new AbortController();

    const upload = store.upload(
      createRandomFile(6_000_000),
      key,
      () => controller.abort(),
      controller.signal,
    );

    await expect(upload).rejects.toMatchObject({ name: 'AbortError' });
    await expect(store.getUrl(key)).rejects.toMatchObject({ reason: 'not_found' });
  });

  it('gives no URL for a removed file', async () => {
    await store.upload(createRandomFile(), key, jest.fn());

    await store.remove(key);

    await expect(store.getUrl(key)).rejects.toMatchObject({ reason: 'not_found' });
  });

  it('accepts the removal of a key that holds nothing', async () => {
    await expect(store.remove(key)).resolves.toBeUndefined();
  });
});
