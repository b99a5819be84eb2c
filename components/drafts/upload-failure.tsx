import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/flex';
import { Notice } from '@/components/ui/notice';

interface UploadFailureProps {
  message: string;
  onCancel: () => void;
  onRetry: () => void;
}

export function UploadFailure({ message, onCancel, onRetry }: UploadFailureProps): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <Notice
        variant="danger"
        icon="alert-circle"
        title={t('drafts.uploadFailed')}
        message={message}
      />
      <Row gap="sm" align="stretch">
        <Button
          variant="outlined"
          label={t('common.cancel')}
          accessibleLabel={t('files.cancelUpload')}
          fill
          onPress={onCancel}
        />
        <Button label={t('common.retry')} fill onPress={onRetry} />
      </Row>
    </>
  );
}
