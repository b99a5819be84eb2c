import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FileTile } from '@/components/files/file-tile';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/flex';
import { Notice } from '@/components/ui/notice';
import { Skeleton, SkeletonRows } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import type { Supervision } from '@/domain/supervisions/supervision';
import { useDraft } from '@/hooks/drafts/use-draft';
import { useOpenFile } from '@/hooks/files/use-open-file';
import { useLocale } from '@/hooks/use-locale';
import { formatByteSize } from '@/lib/files/format-file';
import { joinMetadata } from '@/lib/format-text';

interface ReviewedDraftCardProps {
  supervision: Supervision;
  draftId: string;
}

/** The file of the version that the review is written for. Renders nothing if it was deleted. */
export function ReviewedDraftCard({ supervision, draftId }: ReviewedDraftCardProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const opening = useOpenFile();
  const { status, data } = useDraft(supervision, draftId);
  const { studentName } = supervision;

  if (status === 'loading') {
    return (
      <Skeleton>
        <SkeletonRows rowCount={1} />
      </Skeleton>
    );
  }

  if (status !== 'ready') {
    return (
      <Notice
        variant="neutral"
        icon="cloud-offline-outline"
        message={t('reviews.draftNotLoaded', { studentName })}
      />
    );
  }

  if (!data) {
    return null;
  }

  const { draft } = data;
  return (
    <Card variant="inset" padding="md">
      <Row>
        <FileTile mimeType={draft.mimeType} />
        <Column fill>
          <Text variant="bodyStrong" numberOfLines={2}>
            {draft.fileName}
          </Text>
          <Text variant="metadata">
            {joinMetadata(studentName, formatByteSize(draft.sizeBytes, locale))}
          </Text>
        </Column>
        <Button
          variant="text"
          label={t('reviews.open')}
          accessibleLabel={t('files.open')}
          isBusy={opening.isPending}
          onPress={() => opening.runAction(draft)}
        />
      </Row>
    </Card>
  );
}
