import type { Auth } from 'firebase/auth';
import pMap from 'p-map';
import { z } from 'zod';

import { calculateChecksum, listChunkRanges, type ChunkRange } from '@/domain/files/chunks';
import type { LocalFile } from '@/domain/files/file-store';
import { validateFile } from '@/domain/files/validate-file';
import { MINUTE_MS } from '@/domain/time';
import { AbortError } from '@/lib/files/run-abortable';
import { sendFileRequest } from '@/lib/files/send-file-request';

// Three concurrent chunks finish within the timeout on an uplink of 80 kbit/s.
const CHUNK_CONCURRENCY = 3;
const CHUNK_TIMEOUT_MS = 5 * MINUTE_MS;

const uploadStateSchema = z.object({
  storedChunks: z.array(z.object({ chunkIndex: z.int(), checksum: z.int() })),
});

interface Upload {
  file: LocalFile;
  fileUrl: string;
  onProgress(fraction: number): void;
  signal: AbortSignal;
}

export async function uploadChunks(
  auth: Auth,
  { file, fileUrl, onProgress, signal }: Upload,
): Promise<void> {
  const headers = { 'Content-Type': validateFile(file).mimeType };
  const url = `${fileUrl}?sizeBytes=${file.sizeBytes}`;

  const uploadState = await sendFileRequest(auth, { method: 'POST', url, headers, signal });
  const { storedChunks } = uploadStateSchema.parse(uploadState);
  let uploadedByteCount = 0;

  async function uploadChunk({ chunkIndex, offset, length }: ChunkRange): Promise<void> {
    const body = await file.readBytes(offset, length);

    const isStored = storedChunks.some(
      (chunk) => chunk.chunkIndex === chunkIndex && chunk.checksum === calculateChecksum(body),
    );
    if (!isStored) {
      await sendFileRequest(auth, {
        method: 'PUT',
        url: `${url}&chunkIndex=${chunkIndex}`,
        headers,
        body,
        signal,
        timeoutMs: CHUNK_TIMEOUT_MS,
      });
    }

    if (signal.aborted) {
      throw new AbortError(`upload was aborted at chunkIndex=${chunkIndex}`);
    }

    uploadedByteCount += length;
    onProgress(uploadedByteCount / file.sizeBytes);
  }

  await pMap(listChunkRanges(file.sizeBytes), uploadChunk, { concurrency: CHUNK_CONCURRENCY });
}
