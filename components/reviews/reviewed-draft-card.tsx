import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FileTile } from '@/components/files/file-tile';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/flex';
import { Notice } from '@/components/ui/notice';
import { Skeleton, SkeletonRows } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import type { Chapter } from '@/domain/chapters/chapter';
import type { Supervision } from '@/domain/supervisions/supervision';
import { useSupervisionDrafts } from '@/hooks/drafts/use-supervision-drafts';
import { useOpenFile } from '@/hooks/files/use-open-file';
import { useLocale } from '@/hooks/use-locale';
import { formatByteSize } from '@/lib/files/format-file';
import { joinMetadata } from '@/lib/format-text';
import type { ReviewFormState } from '@/lib/reviews/review-form-state';

interface ReviewedDraftCardProps {
  control: Control<ReviewFormState>;
  supervision: Supervision;
  chapter: Chapter;
}

/** The file of the version that the review is written for. Renders nothing if it was deleted. */
export function ReviewedDraftCard({
  control,
  supervision,
  chapter,
}: ReviewedDraftCardProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const opening = useOpenFile();
  const reviewedDraft = useWatch({ control, name: 'draft' });
  const { status, data: drafts } = useSupervisionDrafts(supervision.id);
  const { studentName } = supervision;

  if (reviewedDraft === null) {
    return (
      chapter.newestDraft === null && (
        <Notice
          variant="neutral"
          icon="document-outline"
          message={t('reviews.noDraft', { studentName })}
        />
      )
    );
  }

  if (status === 'loading') {
    return (
      <Skeleton>
        <SkeletonRows rowCount={1} />
      </Skeleton>
    );
  }

  if (!drafts) {
    return (
      <Notice
        variant="neutral"
        icon="cloud-offline-outline"
        message={t('reviews.draftNotLoaded', { studentName })}
      />
    );
  }

  const draft = drafts.find(({ id }) => id === reviewedDraft.id);
  return (
    draft && (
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
    )
  );
}
