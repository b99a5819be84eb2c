import { useServices } from '@/contexts/services-context';
import type { StoredFile } from '@/domain/files/file-store';
import { useAction, type Action } from '@/hooks/use-action';
import { ensureDownloaded } from '@/lib/files/ensure-downloaded';

export function useShareFile(): Action<StoredFile> {
  const services = useServices();

  return useAction(async (file: StoredFile) => {
    await ensureDownloaded(services, file);
    await services.fileViewer.shareFile(file);
  });
}
