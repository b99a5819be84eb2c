import { CommandError } from '@/domain/commands/command-error';
import type { FileStore } from '@/domain/files/file-store';
import { validateFile } from '@/domain/files/validate-file';
import { AbortError } from '@/lib/files/run-abortable';
import { NetworkError } from '@/lib/network-error';

const INTERRUPTION_FRACTION = 0.5;

export interface FakeFileStore extends FileStore {
  /** The next upload stops at 50% until it is aborted or the returned function is called. */
  stallNextUpload(): () => void;
  /** The next upload rejects at 50% with `error`, by default a `NetworkError`. */
  failNextUpload(error?: Error): void;
  listKeys(): string[];
}

function rejectOnAbort(signal: AbortSignal | undefined): Promise<never> {
  return new Promise((_, reject) => {
    const error = new AbortError('upload was aborted');
    if (signal?.aborted) {
      reject(error);
    }
    signal?.addEventListener('abort', () => reject(error));
  });
}

/**
 * Keeps files in memory. The server refuses a Draft whose file it does not hold, so a test that
 * goes on to `createDraft` passes `storeFile` as `onUploaded`.
 */
export function createFakeFileStore(
  onUploaded?: (key: string, bytes: Uint8Array, mimeType: string) => Promise<void>,
): FakeFileStore {
  const files = new Map<string, { bytes: Uint8Array; mimeType: string }>();
  const interruptions: (() => Promise<void>)[] = [];

  return {
    async upload(file, key, onProgress, signal) {
      const { mimeType } = validateFile(file);
      const bytes = await file.readBytes(0, file.sizeBytes);

      onProgress(INTERRUPTION_FRACTION);
      const runInterruption = interruptions.shift();
      await Promise.race([rejectOnAbort(signal), runInterruption?.()]);

      files.set(key, { bytes, mimeType });
      await onUploaded?.(key, bytes, mimeType);
      onProgress(1);
    },

    async getUrl(key) {
      const file = files.get(key);
      if (!file) {
        throw new CommandError('not_found', `key=${key} has no complete file`);
      }

      return `data:${file.mimeType};base64,${Buffer.from(file.bytes).toString('base64')}`;
    },

    async remove(key) {
      files.delete(key);
    },

    stallNextUpload() {
      let resumeUpload = (): void => {};
      const resumption = new Promise<void>((resolve) => {
        resumeUpload = resolve;
      });

      interruptions.push(() => resumption);
      return resumeUpload;
    },

    failNextUpload(error = new NetworkError('simulated connection failure')) {
      interruptions.push(() => Promise.reject(error));
    },

    listKeys: () => [...files.keys()],
  };
}
