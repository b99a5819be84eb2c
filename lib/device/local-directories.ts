import { Directory, Paths, type File } from 'expo-file-system';

type DirectoryName = 'downloads' | 'partialDownloads' | 'pickedCopies' | 'exportedPdfs';

/** Returns every directory in which the app holds a user's files. */
export function getLocalDirectories(): Record<DirectoryName, Directory> {
  return {
    // Outside the cache, which the system and cleaner apps empty, so that a file still opens offline.
    downloads: new Directory(Paths.document, 'Downloads'),
    partialDownloads: new Directory(Paths.cache, 'PartialDownloads'),
    // expo-document-picker and expo-print choose these two names.
    pickedCopies: new Directory(Paths.cache, 'DocumentPicker'),
    exportedPdfs: new Directory(Paths.cache, 'Print'),
  };
}

export function createDirectory(directory: Directory): void {
  directory.create({ intermediates: true, idempotent: true });
}

export function deleteIfExists(entry: Directory | File): void {
  if (entry.exists) {
    entry.delete();
  }
}

/** Replaces `destination`. Afterwards `source.uri` is the destination's URI too. */
export function moveFile(source: File, destination: File): void {
  createDirectory(destination.parentDirectory);
  deleteIfExists(destination);
  source.move(destination);
}
