import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UploadFailure } from '@/components/drafts/upload-failure';
import { UploadProgress } from '@/components/files/upload-progress';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/notice';
import type { Chapter } from '@/domain/chapters/chapter';
import { useDraftUpload, useDraftUploadStore } from '@/hooks/drafts/use-draft-upload';
import { useRetryUpload, useStartUpload } from '@/hooks/drafts/use-upload-actions';
import { getErrorMessage } from '@/lib/error-message';

export function DraftUploadControls({ chapter }: { chapter: Chapter }): ReactNode {
  const { t } = useTranslation();
  const store = useDraftUploadStore();
  const upload = useDraftUpload(chapter);
  const start = useStartUpload();
  const retry = useRetryUpload(chapter);

  function cancelUpload(): void {
    store.cancelUpload(chapter);
  }

  if (!upload) {
    return (
      <>
        <ErrorNotice message={start.errorMessage} />
        <Button
          variant={chapter.status === 'completed' ? 'outlined' : 'filled'}
          icon="cloud-upload-outline"
          label={t('drafts.uploadVersion', { version: chapter.nextDraftVersion })}
          isBusy={start.isPending}
          onPress={() => start.runAction(chapter)}
        />
      </>
    );
  }

  switch (upload.status) {
    case 'running':
      // Once every byte is stored, createDraft is sent and cannot be aborted.
      return (
        <UploadProgress
          fileName={upload.file.name}
          fraction={upload.fraction}
          onCancel={upload.fraction < 1 ? cancelUpload : undefined}
        />
      );
    case 'failed':
      return (
        <UploadFailure
          message={getErrorMessage(t, upload.error, { limit_exceeded: t('drafts.storageFull') })}
          onCancel={cancelUpload}
          onRetry={() => retry.runAction(upload)}
        />
      );
    case 'interrupted':
      return (
        <UploadFailure
          message={start.errorMessage ?? t('drafts.interrupted', { fileName: upload.fileName })}
          onCancel={cancelUpload}
          onRetry={() => start.runAction(chapter)}
        />
      );
  }
}
