import type { LocalFile, StoredFile } from '@/domain/files/file-store';
import { NetworkError } from '@/lib/network-error';
import type { DocumentPicker, FileViewer } from '@/lib/services';

const CACHE_NAME = 'downloads';

function getCacheUrl(file: StoredFile): string {
  return `/${file.storageKey}`;
}

function createLocalFile(file: File): LocalFile {
  return {
    name: file.name,
    mimeType: file.type || null,
    sizeBytes: file.size,
    readBytes: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  };
}

async function saveCachedFile(file: StoredFile): Promise<void> {
  const response = await caches.match(getCacheUrl(file));
  if (!response) {
    throw new Error(`storageKey=${file.storageKey} is not downloaded`);
  }

  const link = document.createElement('a');
  link.href = URL.createObjectURL(await response.blob());
  link.download = file.fileName;
  link.click();
}

export const previewDocumentPicker: DocumentPicker = {
  pickDocument: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const file = input.files?.[0];
        resolve(file ? createLocalFile(file) : null);
      });
      input.click();
    }),
};

export const previewFileViewer: FileViewer = {
  isDownloaded: async (file) => (await caches.match(getCacheUrl(file))) !== undefined,

  async downloadFile(file, url) {
    const cache = await caches.open(CACHE_NAME);
    const response = await fetch(url);
    if (!response.ok) {
      throw new NetworkError(`storageKey=${file.storageKey} returned status=${response.status}`);
    }
    await cache.put(getCacheUrl(file), response);
  },

  async openFile(file) {
    await saveCachedFile(file);
    return 'opened';
  },

  shareFile: saveCachedFile,

  async clearDownloads() {
    await caches.delete(CACHE_NAME);
  },
};
