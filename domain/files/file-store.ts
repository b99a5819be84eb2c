import { DAY_MS } from '@/domain/time';

/** The server deletes an upload that has no Draft or Note after this time. */
export const UPLOAD_TTL_MS = DAY_MS;

/** A file on the phone. It is read in ranges, so that no upload holds all of it in memory. */
export interface LocalFile {
  name: string;
  mimeType: string | null;
  sizeBytes: number;
  readBytes(offset: number, length: number): Promise<Uint8Array<ArrayBuffer>>;
}

export interface StoredFile {
  fileName: string;
  mimeType: string;
  sizeBytes: number;
  storageKey: string;
}

export interface FileStore {
  /**
   * Checks the type and the size of `file`, then sends the parts that `key` does not hold yet.
   * `onProgress` receives a fraction from 0 to 1.
   */
  upload(
    file: LocalFile,
    key: string,
    onProgress: (fraction: number) => void,
    signal?: AbortSignal,
  ): Promise<void>;
  getUrl(key: string): Promise<string>;
  remove(key: string): Promise<void>;
}
