import { findFileTypeByMimeType } from '@/domain/files/file-type';
import type { Locale } from '@/locales/locale';

const BYTES_PER_KB = 1024;
const BYTES_PER_MB = 1024 * BYTES_PER_KB;
const MAX_DISPLAYED_KB = 999;

/** `860 KB`, `2.4 MB` or, in Indonesian, `2,4 MB`, with a no-break space. */
export function formatByteSize(sizeBytes: number, locale: Locale): string {
  const sizeKb = Math.ceil(sizeBytes / BYTES_PER_KB);
  if (sizeKb <= MAX_DISPLAYED_KB) {
    return `${sizeKb}\u00a0KB`;
  }

  return `${(sizeBytes / BYTES_PER_MB).toLocaleString(locale, { maximumFractionDigits: 1 })}\u00a0MB`;
}

/** `PDF` or `DOCX`. Returns null for a `mimeType` that is not an allowed type. */
export function formatFileType(mimeType: string): string | null {
  return findFileTypeByMimeType(mimeType)?.extension.toUpperCase() ?? null;
}

/** Rounds down, so that only a `fraction` of 1 reads as 100. */
export function convertToPercent(fraction: number): number {
  return Math.floor(fraction * 100);
}
