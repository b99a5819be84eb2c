import { getFirestore, type CollectionReference } from 'firebase-admin/firestore';

import { calculateChecksum } from '@/domain/files/chunks';
import { getTypedCollection } from '@/functions/src/database/collections';
import type { RecordTransaction } from '@/functions/src/database/record-transaction';

export interface ChunkSummary {
  chunkIndex: number;
  checksum: number;
}

interface FileChunk extends ChunkSummary {
  id: string;
  bytes: Buffer;
}

function getChunkCollection(uploadId: string): CollectionReference<FileChunk> {
  return getTypedCollection(`uploads/${uploadId}/fileChunks`);
}

export function writeChunk(
  transaction: RecordTransaction,
  uploadId: string,
  chunkIndex: number,
  bytes: Buffer,
): void {
  transaction.setRecord(getChunkCollection(uploadId), {
    id: String(chunkIndex),
    chunkIndex,
    checksum: calculateChecksum(bytes),
    bytes,
  });
}

export async function listChunkSummaries(
  transaction: RecordTransaction,
  uploadId: string,
): Promise<ChunkSummary[]> {
  const chunks = await transaction.listRecords(
    getChunkCollection(uploadId).select('chunkIndex', 'checksum'),
  );
  return chunks.map(({ chunkIndex, checksum }) => ({ chunkIndex, checksum }));
}

export async function readFileBytes(uploadId: string): Promise<Buffer> {
  const snapshot = await getChunkCollection(uploadId).orderBy('chunkIndex').get();
  return Buffer.concat(snapshot.docs.map((document) => document.data().bytes));
}

export function deleteChunks(uploadId: string): Promise<void> {
  return getFirestore().recursiveDelete(getChunkCollection(uploadId));
}
