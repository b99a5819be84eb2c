import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/services-context';
import type { StoredFile } from '@/domain/files/file-store';
import { useAction, type Action } from '@/hooks/use-action';
import { useConfirmation } from '@/hooks/use-confirmation';
import { ensureDownloaded } from '@/lib/files/ensure-downloaded';
import { formatFileType } from '@/lib/files/format-file';

/** Opens a file in another app, and offers to share it if no app handles its type. */
export function useOpenFile(): Action<StoredFile> {
  const { t } = useTranslation();
  const services = useServices();
  const requestConfirmation = useConfirmation();

  return useAction(async (file: StoredFile) => {
    await ensureDownloaded(services, file);

    const result = await services.fileViewer.openFile(file);
    if (result === 'opened') {
      return;
    }

    const shouldShare = await requestConfirmation({
      title: t('files.noViewerTitle', { fileType: formatFileType(file.mimeType) }),
      message: t('files.noViewerMessage'),
      confirmLabel: t('files.share'),
    });
    if (shouldShare) {
      await services.fileViewer.shareFile(file);
    }
  });
}
