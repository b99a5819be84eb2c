import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { fileViewer } from '@/lib/device/file-viewer';
import { NetworkError } from '@/lib/network-error';
import { File, fileContents, resetFileSystem } from '@/tests/support/mock-expo-file-system';

jest.mock('expo-file-system', () => jest.requireActual('@/tests/support/mock-expo-file-system'));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn().mockResolvedValue() }));

const BYTES = Uint8Array.of(1, 2, 3);
const DOWNLOAD_URL = 'https://files.example/token';
const FILE = {
  fileName: '[REVISI] Bab 1',
  mimeType: 'application/pdf',
  sizeBytes: BYTES.length,
  storageKey: 'supervision-1/drafts/draft-1',
};
const LOCAL_PATH = '/documents/Downloads/supervision-1/drafts/draft-1/(REVISI) Bab 1.pdf';

beforeEach(() => {
  jest.clearAllMocks();
  resetFileSystem();
  File.downloadFileAsync.mockImplementation(async (_url, destination) => destination.write(BYTES));
});

describe('downloadFile', () => {
  it('stores the file outside the cache, under a safe name with its extension', async () => {
    await fileViewer.downloadFile(FILE, DOWNLOAD_URL);

    expect([...fileContents]).toEqual([[`file://${LOCAL_PATH}`, BYTES]]);
  });

  it('marks only that storageKey as downloaded', async () => {
    await fileViewer.downloadFile(FILE, DOWNLOAD_URL);

    expect(await fileViewer.isDownloaded(FILE)).toBe(true);
    expect(await fileViewer.isDownloaded({ ...FILE, storageKey: 'a/drafts/b' })).toBe(false);
  });

  it('keeps no file when the connection drops', async () => {
    File.downloadFileAsync.mockImplementation(async (_url, destination) => {
      destination.write(BYTES.slice(0, 1));
      throw new Error('Connection reset');
    });

    await expect(fileViewer.downloadFile(FILE, DOWNLOAD_URL)).rejects.toThrow(NetworkError);

    expect(fileContents.size).toBe(0);
  });

  it('keeps no file when the response has another size', async () => {
    const download = fileViewer.downloadFile({ ...FILE, sizeBytes: 4 }, DOWNLOAD_URL);

    await expect(download).rejects.toThrow('sizeBytes=3, expected 4');
    expect(fileContents.size).toBe(0);
  });

  it('keeps one copy after two concurrent downloads', async () => {
    await Promise.all([FILE, FILE].map((file) => fileViewer.downloadFile(file, DOWNLOAD_URL)));

    expect([...fileContents.values()]).toEqual([BYTES]);
  });
});

describe('openFile', () => {
  if (Platform.OS === 'ios') {
    it('shows the share sheet', async () => {
      expect(await fileViewer.openFile(FILE)).toBe('opened');
      expect(shareAsync.mock.lastCall[0]).toBe(`file://${LOCAL_PATH}`);
    });
  } else {
    it('starts a viewer with read access to the content URI', async () => {
      expect(await fileViewer.openFile(FILE)).toBe('opened');
      expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
        data: `content://provider${LOCAL_PATH}`,
        type: 'application/pdf',
        flags: 1,
      });
    });

    it('returns no_viewer when no app handles the type', async () => {
      startActivityAsync.mockRejectedValueOnce(
        new Error('android.content.ActivityNotFoundException: No Activity found to handle Intent'),
      );

      expect(await fileViewer.openFile(FILE)).toBe('no_viewer');
    });

    it('rethrows any other error', async () => {
      startActivityAsync.mockRejectedValueOnce(new Error('java.lang.SecurityException'));

      await expect(fileViewer.openFile(FILE)).rejects.toThrow('SecurityException');
    });
  }
});

describe('shareFile', () => {
  it('offers the local copy with its MIME type', async () => {
    await fileViewer.shareFile(FILE);

    expect(shareAsync).toHaveBeenCalledWith(`file://${LOCAL_PATH}`, { mimeType: FILE.mimeType });
  });
});

describe('clearDownloads', () => {
  it('deletes downloads, picked copies and exported PDFs, and nothing else', async () => {
    await fileViewer.downloadFile(FILE, DOWNLOAD_URL);
    for (const path of ['DocumentPicker/a.pdf', 'Print/b.pdf', 'PartialDownloads/c', 'font.ttf']) {
      fileContents.set(`file:///cache/${path}`, BYTES);
    }

    await fileViewer.clearDownloads();

    expect([...fileContents.keys()]).toEqual(['file:///cache/font.ttf']);
  });

  it('discards a download that is in progress', async () => {
    await Promise.allSettled([
      fileViewer.downloadFile(FILE, DOWNLOAD_URL),
      fileViewer.clearDownloads(),
    ]);

    expect(fileContents.size).toBe(0);
  });
});
