/** A chunk and its other fields fit in Firestore's 1 MiB document. */
export const CHUNK_SIZE_BYTES = 1_000_000;

const SDBM_MULTIPLIER = 65_599;

export interface ChunkRange {
  chunkIndex: number;
  offset: number;
  length: number;
}

export function listChunkRanges(sizeBytes: number): ChunkRange[] {
  const chunkCount = Math.ceil(sizeBytes / CHUNK_SIZE_BYTES);

  return Array.from({ length: chunkCount }, (_, chunkIndex) => {
    const offset = chunkIndex * CHUNK_SIZE_BYTES;
    return { chunkIndex, offset, length: Math.min(CHUNK_SIZE_BYTES, sizeBytes - offset) };
  });
}

/** The sdbm hash. It keeps a resumed upload from reusing chunks of another file of equal size. */
export function calculateChecksum(bytes: Uint8Array): number {
  return bytes.reduce((hash, byte) => (hash * SDBM_MULTIPLIER + byte) >>> 0, 0);
}
