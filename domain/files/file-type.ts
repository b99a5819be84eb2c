export interface AllowedFileType {
  extension: 'pdf' | 'doc' | 'docx' | 'odt' | 'rtf';
  mimeType: string;
}

const ALLOWED_FILE_TYPES: AllowedFileType[] = [
  { extension: 'pdf', mimeType: 'application/pdf' },
  { extension: 'doc', mimeType: 'application/msword' },
  {
    extension: 'docx',
    mimeType: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  },
  {
    extension: 'odt',
    mimeType: 'application/vnd.oasis.opendocument.text',
  },
  { extension: 'rtf', mimeType: 'application/rtf' },
];

const MIME_TYPE_ALIASES = new Map([
  ['application/x-pdf', 'application/pdf'],
  ['application/vnd.ms-word', 'application/msword'],
  ['application/x-rtf', 'application/rtf'],
  ['text/rtf', 'application/rtf'],
]);

export function findFileTypeByMimeType(mimeType: string): AllowedFileType | null {
  const mediaType = mimeType.replace(/;.*/, '').trim().toLowerCase();
  const canonicalType = MIME_TYPE_ALIASES.get(mediaType) ?? mediaType;

  return ALLOWED_FILE_TYPES.find((fileType) => fileType.mimeType === canonicalType) ?? null;
}

/** The extension takes precedence, because document pickers report missing or wrong MIME types. */
export function resolveFileType(fileName: string, mimeType: string | null): AllowedFileType | null {
  const normalizedName = fileName.trim().toLowerCase();
  const fileType = ALLOWED_FILE_TYPES.find(({ extension }) =>
    normalizedName.endsWith(`.${extension}`),
  );

  return fileType ?? findFileTypeByMimeType(mimeType ?? '');
}
