import { randomBytes } from 'node:crypto';

import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';

import { createChapterFixture } from '@/dev/backend/chapter-fixture';
import { createMemoryFile } from '@/dev/memory-file';
import { MAX_FILE_SIZE_BYTES } from '@/domain/files/validate-file';
import { createDocumentPicker } from '@/lib/device/document-picker';
import { pickFile, renderChapter } from '@/tests/support/chapter-screens';
import { fileContents } from '@/tests/support/mock-expo-file-system';
import { recordRequestUrls } from '@/tests/support/request-faults';
import { pressButton } from '@/tests/support/screen-actions';
import { createRandomFile } from '@/tests/support/upload-fixture';
import { waitUntil } from '@/tests/support/wait-until';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => jest.requireActual('@/tests/support/mock-expo-file-system'));

const PDF_TYPE = 'application/pdf';
const DOCX_TYPE = 'application/vnd.openxmlformats-officedocument.wordprocessingml.document';
const GENERIC_TYPE = 'application/octet-stream';

it.each([
  ['BAB 1.PDF', null, PDF_TYPE],
  ['Bab 2.docx', GENERIC_TYPE, DOCX_TYPE],
  ['Bab 1. Pendahuluan', PDF_TYPE, PDF_TYPE],
  ['catatan.rtf', 'application/msword', 'application/rtf'],
  ['catatan.rtf', 'text/rtf', 'application/rtf'],
  ['[REVISI] Bab 3 #2 100% final?.pdf', PDF_TYPE, PDF_TYPE],
])('uploads %s (mimeType=%s) and opens the same bytes', async (name, mimeType, expectedType) => {
  const bytes = randomBytes(2000);
  const services = await renderChapter(await createChapterFixture());

  await pickFile(services, createMemoryFile(name, mimeType, bytes));
  await pressButton(name);
  await pressButton('Open file');

  const [openedFile] = await waitUntil(() => services.fileViewer.openFile.mock.lastCall);
  expect(openedFile).toMatchObject({ fileName: name, mimeType: expectedType });
  expect(services.fileViewer.downloads.get(openedFile.storageKey)).toEqual(bytes);
});

it.each([
  ['DOC-20270104-WA0003.', 2000, GENERIC_TYPE, /type is unknown\. Rename it/],
  ['scan.jpg', 200_000, 'image/jpeg', /^Only PDF, Word/],
  ['Bab 1.pdf', 0, PDF_TYPE, /^This file is empty/],
  ['Bab 1.pdf', MAX_FILE_SIZE_BYTES + 1, PDF_TYPE, /over the 25 MB limit/],
])('refuses %s (sizeBytes=%d) before any upload', async (name, sizeBytes, mimeType, message) => {
  const services = await renderChapter(await createChapterFixture());
  const requestUrls = recordRequestUrls();

  await pickFile(services, createMemoryFile(name, mimeType, new Uint8Array(sizeBytes)));

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(requestUrls.filter((url) => url.includes('handleFileRequest'))).toEqual([]);
});

it('uploads a file of exactly 25 MB', async () => {
  const services = await renderChapter(await createChapterFixture());

  await pickFile(services, createRandomFile(MAX_FILE_SIZE_BYTES));

  expect(await screen.findByText(/^Version 1 · 25 MB/, {}, { timeout: 90_000 })).toBeOnTheScreen();
});

it('measures a file whose size the picker does not report', async () => {
  const uri = 'file:///cache/DocumentPicker/copy.pdf';
  const services = { documentPicker: createDocumentPicker() };
  fileContents.set(uri, new Uint8Array(3 * 1024));
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'Bab 1.pdf', uri }] });
  await renderChapter(await createChapterFixture(), { services });

  await pressButton('Upload version 1');

  expect(await screen.findByText(/^Version 1 · 3 KB/)).toBeOnTheScreen();
});
