import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/text';
import type { Chapter } from '@/domain/chapters/chapter';
import { useDraftUpload } from '@/hooks/drafts/use-draft-upload';
import { useNow } from '@/hooks/use-now';
import { isChapterOverdue } from '@/lib/chapters/deadline-countdown';
import { formatChapterCaption } from '@/lib/chapters/format-chapter';
import { convertToPercent } from '@/lib/files/format-file';

export function ChapterCaption({ chapter }: { chapter: Chapter }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const upload = useDraftUpload(chapter);

  if (upload) {
    return upload.status === 'running' ? (
      <Text variant="metadata" color="primary">
        {t('files.uploadPercent', { percent: convertToPercent(upload.fraction) })}
      </Text>
    ) : (
      <Text variant="metadata" color="danger">
        {t('drafts.uploadFailed')}
      </Text>
    );
  }

  const color = isChapterOverdue(chapter, now) ? 'danger' : 'foregroundMuted';

  return (
    <Text variant="metadata" color={color}>
      {formatChapterCaption(t, chapter, now)}
    </Text>
  );
}
