import { replaceLoneSurrogates } from '@/domain/text';

const MAX_FILE_NAME_BYTES = 255;
const FALLBACK_BASE_NAME = 'Paraf';

// java.net.URI rejects ^ and | (and brackets); FAT storage, where a receiving app may save, the rest.
const UNSAFE_CHARACTERS = /[\u0000-\u001f\u007f^|/\\:*?"<>]/g;

function truncateToBytes(text: string, maxBytes: number): string {
  const encoder = new TextEncoder();
  const codePoints = Array.from(text).slice(0, maxBytes);

  while (encoder.encode(codePoints.join('')).length > maxBytes) {
    codePoints.pop();
  }

  return codePoints.join('');
}

/** Returns the name closest to `fileName` that both platforms accept and that ends in `extension`. */
export function createLocalFileName(fileName: string, extension: string): string {
  const suffix = `.${extension}`;
  const safeName = replaceLoneSurrogates(fileName.trim())
    .replaceAll('[', '(')
    .replaceAll(']', ')')
    .replace(UNSAFE_CHARACTERS, '_');

  const hasSuffix = safeName.toLowerCase().endsWith(suffix);
  const baseName = hasSuffix ? safeName.slice(0, -suffix.length) : safeName;

  // A leading dot hides the file.
  const visibleBaseName = baseName.replace(/^[.\s]+/, '') || FALLBACK_BASE_NAME;

  return truncateToBytes(visibleBaseName, MAX_FILE_NAME_BYTES - suffix.length) + suffix;
}
