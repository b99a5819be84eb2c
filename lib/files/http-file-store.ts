import type { Auth } from 'firebase/auth';
import { z } from 'zod';

import type { FileStore } from '@/domain/files/file-store';
import { runAbortable } from '@/lib/files/run-abortable';
import { sendFileRequest } from '@/lib/files/send-file-request';
import { uploadChunks } from '@/lib/files/upload-chunks';

const downloadSchema = z.object({ downloadToken: z.string() });

/**
 * The client of `handleFileRequest`. Its methods reject with a `FileError`, a `CommandError`, a
 * `NetworkError` or, after `signal` aborts, an error named `AbortError`.
 */
export function createHttpFileStore(auth: Auth, functionsUrl: string): FileStore {
  const endpointUrl = `${functionsUrl}/handleFileRequest`;

  return {
    upload: (file, key, onProgress, parentSignal) =>
      runAbortable(parentSignal, ({ signal }) =>
        uploadChunks(auth, { file, fileUrl: `${endpointUrl}/${key}`, onProgress, signal }),
      ),

    async getUrl(key) {
      const url = `${endpointUrl}/${key}/downloads`;
      const download = await sendFileRequest(auth, { method: 'POST', url });

      return `${endpointUrl}/downloads/${downloadSchema.parse(download).downloadToken}`;
    },

    async remove(key) {
      await sendFileRequest(auth, { method: 'DELETE', url: `${endpointUrl}/${key}` });
    },
  };
}
