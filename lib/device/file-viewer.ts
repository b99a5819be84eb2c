import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';

import type { StoredFile } from '@/domain/files/file-store';
import { resolveFileType } from '@/domain/files/file-type';
import {
  createDirectory,
  deleteIfExists,
  getLocalDirectories,
  moveFile,
} from '@/lib/device/local-directories';
import { createLocalFileName } from '@/lib/device/local-file-name';
import { showShareSheet } from '@/lib/device/share-sheet';
import { NetworkError } from '@/lib/network-error';
import type { FileViewer } from '@/lib/services';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

function getLocalCopy({ fileName, mimeType, storageKey }: StoredFile): File {
  const fileType = resolveFileType(fileName, mimeType);

  if (!fileType) {
    throw new Error(`storageKey=${storageKey} has unsupported mimeType=${mimeType}`);
  }

  const localName = createLocalFileName(fileName, fileType.extension);
  return new File(getLocalDirectories().downloads, storageKey, localName);
}

async function isDownloaded(file: StoredFile): Promise<boolean> {
  const localCopy = getLocalCopy(file);
  return localCopy.exists && localCopy.size === file.sizeBytes;
}

async function downloadFile(file: StoredFile, url: string): Promise<void> {
  createDirectory(getLocalDirectories().partialDownloads);
  const partialFile = new File(getLocalDirectories().partialDownloads, randomUUID());

  try {
    await File.downloadFileAsync(url, partialFile).catch((cause: unknown) => {
      throw new NetworkError(`download of storageKey=${file.storageKey} failed`, { cause });
    });

    if (partialFile.size !== file.sizeBytes) {
      throw new NetworkError(
        `storageKey=${file.storageKey} has sizeBytes=${partialFile.size}, expected ${file.sizeBytes}`,
      );
    }

    moveFile(partialFile, getLocalCopy(file));
  } catch (error) {
    deleteIfExists(partialFile);
    throw error;
  }
}

async function shareFile(file: StoredFile): Promise<void> {
  await showShareSheet(getLocalCopy(file), file.mimeType);
}

async function openFile(file: StoredFile): ReturnType<FileViewer['openFile']> {
  if (Platform.OS === 'ios') {
    await shareFile(file);
    return 'opened';
  }

  try {
    await startActivityAsync('android.intent.action.VIEW', {
      data: getLocalCopy(file).contentUri,
      type: file.mimeType,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    });
    return 'opened';
  } catch (error) {
    // The error's code is the generic ERR_UNEXPECTED; only its message names the Java exception.
    if (String(error).includes('ActivityNotFoundException')) {
      return 'no_viewer';
    }

    throw error;
  }
}

async function clearDownloads(): Promise<void> {
  Object.values(getLocalDirectories()).forEach(deleteIfExists);
}

export const fileViewer: FileViewer = {
  isDownloaded,
  downloadFile,
  openFile,
  shareFile,
  clearDownloads,
};
