import { deleteChunks } from '@/functions/src/files/file-chunks';
import type { FileMetadata } from '@/functions/src/files/stored-files';

/** Deletes the chunks of an upload whose metadata was deleted or replaced. */
export async function deleteOrphanedChunks(
  before: FileMetadata | null,
  after: FileMetadata | null,
): Promise<void> {
  if (before && before.uploadId !== after?.uploadId) {
    await deleteChunks(before.uploadId);
  }
}
