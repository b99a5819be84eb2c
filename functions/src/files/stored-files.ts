import { randomUUID } from 'node:crypto';

import type { CollectionReference } from 'firebase-admin/firestore';

import { listChunkRanges } from '@/domain/files/chunks';
import { UPLOAD_TTL_MS } from '@/domain/files/file-store';
import { getTypedCollection } from '@/functions/src/database/collections';
import type { RecordTransaction } from '@/functions/src/database/record-transaction';
import { listChunkSummaries } from '@/functions/src/files/file-chunks';

export interface FileProperties {
  mimeType: string;
  sizeBytes: number;
}

export interface FileMetadata extends FileProperties {
  id: string;
  supervisionId: string;
  /** Chunks are stored by upload, so a late deletion cannot affect a new upload to the same key. */
  uploadId: string;
  /** Null once the file has its Draft or Note. */
  expiresAt: number | null;
}

export function getFileCollection(): CollectionReference<FileMetadata> {
  return getTypedCollection('storedFiles');
}

/** A document id cannot contain a slash. */
function getFileId(key: string): string {
  return key.replaceAll('/', ':');
}

export function getFileMetadata(
  transaction: RecordTransaction,
  key: string,
): Promise<FileMetadata | null> {
  return transaction.getRecord(getFileCollection(), getFileId(key));
}

/** Starts an upload with no chunks, which replaces any earlier upload to `key`. */
export function createFileMetadata(
  transaction: RecordTransaction,
  key: string,
  { mimeType, sizeBytes }: FileProperties,
  now: number,
): FileMetadata {
  const file: FileMetadata = {
    id: getFileId(key),
    supervisionId: key.slice(0, key.indexOf('/')),
    uploadId: randomUUID(),
    mimeType,
    sizeBytes,
    expiresAt: now + UPLOAD_TTL_MS,
  };

  transaction.setRecord(getFileCollection(), file);
  return file;
}

/** Completeness is counted, not stored, so that concurrent chunks write no common document. */
export async function getCompleteFile(
  transaction: RecordTransaction,
  key: string,
): Promise<FileMetadata | null> {
  const file = await getFileMetadata(transaction, key);
  if (!file) {
    return null;
  }

  const chunks = await listChunkSummaries(transaction, file.uploadId);
  return chunks.length === listChunkRanges(file.sizeBytes).length ? file : null;
}

/** Returns null unless `key` holds a complete file. */
export async function getFileSize(
  transaction: RecordTransaction,
  key: string,
): Promise<number | null> {
  const file = await getCompleteFile(transaction, key);
  return file?.sizeBytes ?? null;
}

/** Records that `key` has its Draft or Note: it no longer expires and no client can change it. */
export function retainFile(transaction: RecordTransaction, key: string): void {
  transaction.updateRecord(getFileCollection(), getFileId(key), { expiresAt: null });
}

/** Deletes the file's metadata, if any. A trigger then deletes its chunks. */
export function removeFile(transaction: RecordTransaction, key: string): void {
  transaction.deleteRecord(getFileCollection(), getFileId(key));
}
