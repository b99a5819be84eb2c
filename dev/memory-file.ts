import type { LocalFile } from '@/domain/files/file-store';

export function createMemoryFile(
  name: string,
  mimeType: string | null,
  bytes: Uint8Array,
): LocalFile {
  return {
    name,
    mimeType,
    sizeBytes: bytes.length,
    readBytes: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
  };
}
