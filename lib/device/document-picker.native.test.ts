import { getDocumentAsync } from 'expo-document-picker';

import { MAX_FILE_SIZE_BYTES } from '@/domain/files/validate-file';
import { createDocumentPicker } from '@/lib/device/document-picker';
import {
  closeFileHandle,
  fileContents,
  resetFileSystem,
} from '@/tests/support/mock-expo-file-system';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => jest.requireActual('@/tests/support/mock-expo-file-system'));

function mockSelection(bytes, asset = {}) {
  getDocumentAsync.mockImplementationOnce(async () => {
    const uri = `file:///cache/DocumentPicker/copy-${fileContents.size}`;
    fileContents.set(uri, bytes);
    return { canceled: false, assets: [{ uri, name: 'Bab 1.pdf', ...asset }] };
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  resetFileSystem();
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
});

it('offers documents of any type', async () => {
  await createDocumentPicker().pickDocument();

  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: true });
});

it('returns null when the user cancels', async () => {
  expect(await createDocumentPicker().pickDocument()).toBeNull();
});

it('keeps the name unchanged and reports a missing MIME type as null', async () => {
  const name = '[REVISI] Bab 3 #2 100% final?.pdf';
  mockSelection(Uint8Array.of(1), { name });

  expect(await createDocumentPicker().pickDocument()).toMatchObject({ name, mimeType: null });
});

it.each([undefined, 0, 99])('measures a file whose reported size is %s', async (size) => {
  mockSelection(Uint8Array.of(1, 2, 3), { size });

  expect(await createDocumentPicker().pickDocument()).toMatchObject({ sizeBytes: 3 });
});

it('reads a byte range and closes the handle', async () => {
  mockSelection(Uint8Array.of(1, 2, 3, 4));
  const file = await createDocumentPicker().pickDocument();

  expect(await file.readBytes(1, 2)).toEqual(Uint8Array.of(2, 3));
  expect(closeFileHandle).toHaveBeenCalledTimes(1);
});

it('rejects a read after the system has emptied the cache', async () => {
  mockSelection(Uint8Array.of(1));
  const file = await createDocumentPicker().pickDocument();

  resetFileSystem();

  await expect(file.readBytes(0, 1)).rejects.toThrow('no longer exists');
});

it('returns null for a second pick while the first is open', async () => {
  mockSelection(Uint8Array.of(1));
  const picker = createDocumentPicker();

  const files = await Promise.all([picker.pickDocument(), picker.pickDocument()]);

  expect(files).toMatchObject([{ name: 'Bab 1.pdf' }, null]);
  expect(getDocumentAsync).toHaveBeenCalledTimes(1);
});

it('picks again after a failed pick', async () => {
  getDocumentAsync.mockRejectedValueOnce(new Error('Failed to read the document'));
  mockSelection(Uint8Array.of(1));
  const picker = createDocumentPicker();

  await expect(picker.pickDocument()).rejects.toThrow('Failed to read');

  expect(await picker.pickDocument()).not.toBeNull();
});

it('keeps an earlier file readable after another pick', async () => {
  mockSelection(Uint8Array.of(1));
  mockSelection(Uint8Array.of(2));
  const picker = createDocumentPicker();
  const firstFile = await picker.pickDocument();

  await picker.pickDocument();

  expect(await firstFile.readBytes(0, 1)).toEqual(Uint8Array.of(1));
});

it.each([
  ['keeps', MAX_FILE_SIZE_BYTES, 1],
  ['deletes', MAX_FILE_SIZE_BYTES + 1, 0],
])('%s the copy of a file of %d bytes', async (_action, sizeBytes, expectedCopyCount) => {
  mockSelection(new Uint8Array(sizeBytes));

  const file = await createDocumentPicker().pickDocument();

  expect(file.sizeBytes).toBe(sizeBytes);
  expect(fileContents.size).toBe(expectedCopyCount);
});

it('deletes the copies of the previous launch', () => {
  fileContents.set('file:///cache/DocumentPicker/old.pdf', Uint8Array.of(1));

  createDocumentPicker();

  expect(fileContents.size).toBe(0);
});
