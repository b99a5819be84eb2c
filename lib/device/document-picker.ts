import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { LocalFile } from '@/domain/files/file-store';
import { MAX_FILE_SIZE_BYTES } from '@/domain/files/validate-file';
import { deleteIfExists, getLocalDirectories } from '@/lib/device/local-directories';
import type { DocumentPicker } from '@/lib/services';

function createLocalFile(asset: DocumentPickerAsset): LocalFile {
  const copy = new File(asset.uri);
  // asset.size comes from the document's provider, and can be missing or wrong.
  const sizeBytes = copy.size;

  // Validation refuses such a file without reading it, and it can be a video of gigabytes.
  if (sizeBytes > MAX_FILE_SIZE_BYTES) {
    copy.delete();
  }

  return {
    name: asset.name,
    mimeType: asset.mimeType ?? null,
    sizeBytes,

    async readBytes(offset, length) {
      // The system may empty the cache, and Android's open() would create an empty file.
      if (!copy.exists) {
        throw new Error(`The picked file's copy at uri=${asset.uri} no longer exists`);
      }

      const handle = copy.open();

      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
  };
}

export function createDocumentPicker(): DocumentPicker {
  let isPicking = false;

  // An upload or its retry may read a copy until the process ends, so the next launch deletes it.
  deleteIfExists(getLocalDirectories().pickedCopies);

  return {
    async pickDocument() {
      // The native module throws on a second call, and sharing its result would upload twice.
      if (isPicking) {
        return null;
      }

      isPicking = true;

      try {
        // A type filter would make a mislabelled document unselectable.
        const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
        return assets?.[0] ? createLocalFile(assets[0]) : null;
      } finally {
        isPicking = false;
      }
    },
  };
}
