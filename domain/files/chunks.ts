/** A chunk and its other fields fit in Firestore's 1 MiB document. */
export const CHUNK_SIZE_BYTES = 1_000_000;

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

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

/** 32-bit FNV-1a. It keeps a resumed upload from reusing chunks of another file of equal size. */
export function calculateChecksum(bytes: Uint8Array): number {
  return bytes.reduce((hash, byte) => Math.imul(hash ^ byte, FNV_PRIME), FNV_OFFSET_BASIS) >>> 0;
}
