import { listChunkRanges } from '@/domain/files/chunks';
import { runRecordTransaction } from '@/functions/src/database/record-transaction';
import { writeChunk } from '@/functions/src/files/file-chunks';
import { createFileMetadata } from '@/functions/src/files/stored-files';

/** Stores a complete upload at `key` in this process, with no authorization. */
export async function storeFile(key: string, bytes: Uint8Array, mimeType: string): Promise<void> {
  const { uploadId } = await runRecordTransaction(async (transaction) =>
    createFileMetadata(transaction, key, { mimeType, sizeBytes: bytes.length }, Date.now()),
  );

  for (const { chunkIndex, offset, length } of listChunkRanges(bytes.length)) {
    const chunkBytes = Buffer.from(bytes.subarray(offset, offset + length));
    await runRecordTransaction(async (transaction) =>
      writeChunk(transaction, uploadId, chunkIndex, chunkBytes),
    );
  }
}
