import type { LocalFile } from '@/domain/files/file-store';
import { resolveFileType, type AllowedFileType } from '@/domain/files/file-type';

export const MAX_FILE_SIZE_BYTES = 25 * 1024 * 1024;

// An extension contains a letter: the "2" of "Bab 1.2" is not one.
const EXTENSION_PATTERN = /\.(?=\d*[a-z])[a-z\d]{1,5}$/i;
const GENERIC_MIME_TYPE_PATTERN = /^$|^\*|\/(octet-stream|unknown)/i;

/** `unknown_type`: neither the name nor the MIME type identifies any type, so renaming can help. */
export type FileErrorReason = 'unknown_type' | 'unsupported_type' | 'too_large' | 'empty';

export class FileError extends Error {
  override readonly name = 'FileError';

  constructor(
    readonly reason: FileErrorReason,
    message: string,
  ) {
    super(message);
  }
}

/** Returns the type of a file that may be uploaded. Throws a `FileError` for any other file. */
export function validateFile({
  name,
  mimeType,
  sizeBytes,
}: Omit<LocalFile, 'readBytes'>): AllowedFileType {
  const fileType = resolveFileType(name, mimeType);
  if (!fileType) {
    const isUnknown =
      !EXTENSION_PATTERN.test(name.trim()) && GENERIC_MIME_TYPE_PATTERN.test(mimeType ?? '');
    throw new FileError(
      isUnknown ? 'unknown_type' : 'unsupported_type',
      `neither the extension nor mimeType=${mimeType} is PDF, DOC, DOCX, ODT or RTF`,
    );
  }

  if (sizeBytes === 0) {
    throw new FileError('empty', 'sizeBytes=0, expected at least 1');
  }

  if (sizeBytes > MAX_FILE_SIZE_BYTES) {
    throw new FileError(
      'too_large',
      `sizeBytes=${sizeBytes}, expected at most ${MAX_FILE_SIZE_BYTES}`,
    );
  }

  return fileType;
}
