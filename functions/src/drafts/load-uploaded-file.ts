import { CommandError } from '@/domain/commands/command-error';
import type { UploadedFile } from '@/domain/drafts/draft-commands';
import type { StoredFile } from '@/domain/files/file-store';
import { resolveFileType } from '@/domain/files/file-type';
import type { RecordTransaction } from '@/functions/src/database/record-transaction';
import { getFileSize } from '@/functions/src/files/stored-files';

/** Describes the complete upload at `storageKey`, with the size that the store measured. */
export async function loadUploadedFile(
  transaction: RecordTransaction,
  storageKey: string,
  { fileName, mimeType = null }: UploadedFile,
): Promise<StoredFile> {
  const fileType = resolveFileType(fileName, mimeType);
  if (!fileType) {
    throw new CommandError(
      'invalid_input',
      `neither the extension of fileName nor mimeType=${mimeType} is an allowed file type`,
    );
  }

  const sizeBytes = await getFileSize(transaction, storageKey);
  if (sizeBytes === null) {
    throw new CommandError('upload_incomplete', `storageKey=${storageKey} has no complete file`);
  }

  return { fileName, mimeType: fileType.mimeType, sizeBytes, storageKey };
}
