import type { StoredFile } from '@/domain/files/file-store';
import { assertOnline } from '@/lib/connectivity';
import type { Services } from '@/lib/services';

/** A stored file never changes, so an existing copy is used without asking the server. */
export async function ensureDownloaded(
  { fileStore, fileViewer }: Services,
  file: StoredFile,
): Promise<void> {
  if (await fileViewer.isDownloaded(file)) {
    return;
  }

  assertOnline();
  await fileViewer.downloadFile(file, await fileStore.getUrl(file.storageKey));
}
