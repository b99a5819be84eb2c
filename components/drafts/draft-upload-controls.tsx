import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UploadProgress } from '@/components/files/upload-progress';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/flex';
import { ErrorNotice, Notice } from '@/components/ui/notice';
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
    store.cancelUpload(chapter.id);
  }

  if (!upload) {
    return (
      <>
        <ErrorNotice message={start.errorMessage} />
        <Button
          icon="cloud-upload-outline"
          label={t('drafts.uploadVersion', { version: chapter.nextDraftVersion })}
          isBusy={start.isPending}
          onPress={() => start.runAction(chapter)}
        />
      </>
    );
  }

  const { request, fraction, error } = upload;

  if (error === null) {
    // Once every byte is stored, createDraft has been sent and cannot be aborted.
    const onCancel = fraction < 1 ? cancelUpload : undefined;
    return <UploadProgress fileName={request.file.name} fraction={fraction} onCancel={onCancel} />;
  }

  return (
    <>
      <Notice
        variant="danger"
        icon="alert-circle"
        title={t('drafts.uploadFailed')}
        message={getErrorMessage(t, error, { limit_exceeded: t('drafts.storageFull') })}
      />
      <Row gap="sm" align="stretch">
        <Button
          variant="outlined"
          label={t('common.cancel')}
          accessibleLabel={t('files.cancelUpload')}
          fill
          onPress={cancelUpload}
        />
        <Button label={t('common.retry')} fill onPress={() => retry.runAction(request)} />
      </Row>
    </>
  );
}
