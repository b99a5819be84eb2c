import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WaitBadge } from '@/components/reviews/wait-badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/flex';
import { Text } from '@/components/ui/text';
import { usePersistedReview } from '@/hooks/reviews/use-persisted-review';
import { useLocale } from '@/hooks/use-locale';
import { formatByteSize, formatFileType } from '@/lib/files/format-file';
import { joinMetadata } from '@/lib/format-text';
import type { ReviewQueueEntry } from '@/lib/reviews/review-queue';

interface NextReviewCardProps {
  entry: ReviewQueueEntry;
  onStart: () => void;
}

export function NextReviewCard({ entry, onStart }: NextReviewCardProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { chapter, draft, studentName } = entry;
  const { persistedFormState } = usePersistedReview(chapter);

  return (
    <Card variant="hero">
      <Row gap="sm" justify="space-between" wrap>
        <Text role="heading" variant="overline" color="primary">
          {t('reviews.nextUp')}
        </Text>
        <WaitBadge uploadedAt={draft.uploadedAt} />
      </Row>
      <Column gap="xxs">
        <Text variant="section">
          {joinMetadata(chapter.title, t('reviews.version', { version: draft.version }))}
        </Text>
        <Text variant="metadata">
          {joinMetadata(
            studentName,
            formatFileType(draft.mimeType),
            formatByteSize(draft.sizeBytes, locale),
            chapter.pendingNoteCount > 0 &&
              t('reviews.fixCount', { count: chapter.pendingNoteCount }),
          )}
        </Text>
      </Column>
      <Button
        label={persistedFormState ? t('reviews.continue') : t('reviews.start')}
        onPress={onStart}
      />
    </Card>
  );
}
