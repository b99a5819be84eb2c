import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UploadProgress } from '@/components/files/upload-progress';
import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/flex';
import { Icon } from '@/components/ui/icon';
import { IconAction } from '@/components/ui/icon-action';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import type { AttachmentUpload } from '@/hooks/reviews/use-attachment-upload';
import { useLocale } from '@/hooks/use-locale';
import { useNow } from '@/hooks/use-now';
import { formatByteSize } from '@/lib/files/format-file';
import { isAttachmentExpired, type UnsentAttachment } from '@/lib/reviews/review-form-state';

interface AttachmentFailureProps {
  attachment: UnsentAttachment;
  upload: AttachmentUpload;
}

/** Renders nothing while the server holds the complete file. */
function AttachmentFailure({ attachment, upload }: AttachmentFailureProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();

  if (upload.uploadErrorMessage !== null) {
    return (
      <Notice variant="danger" icon="alert-circle" message={upload.uploadErrorMessage}>
        <Button variant="text" label={t('common.retry')} onPress={upload.retryUpload} />
      </Notice>
    );
  }

  if (attachment.isUploaded && !isAttachmentExpired(attachment, now)) {
    return null;
  }

  const messageKey = attachment.isUploaded ? 'attachmentExpired' : 'uploadInterrupted';
  return (
    <Notice variant="warning" icon="alert-circle" message={t(`reviews.errors.${messageKey}`)}>
      <Button variant="text" label={t('reviews.attachAgain')} onPress={upload.pickAttachment} />
    </Notice>
  );
}

export function AttachmentStatus({ upload }: { upload: AttachmentUpload }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { attachment, fraction, removeAttachment } = upload;

  if (attachment && fraction !== null) {
    return (
      <UploadProgress
        fileName={attachment.fileName}
        fraction={fraction}
        onCancel={removeAttachment}
      />
    );
  }

  return (
    <>
      {attachment && (
        <>
          <Row gap="sm">
            <Icon name="attach" color="primary" />
            <Column fill>
              <Text variant="bodyStrong">{attachment.fileName}</Text>
              <Text variant="metadata">{formatByteSize(attachment.sizeBytes, locale)}</Text>
            </Column>
            <IconAction
              icon="close"
              color="foregroundMuted"
              label={t('reviews.removeFile', { fileName: attachment.fileName })}
              onPress={removeAttachment}
            />
          </Row>
          <AttachmentFailure attachment={attachment} upload={upload} />
        </>
      )}
      <ErrorNotice message={upload.pickErrorMessage} />
    </>
  );
}
