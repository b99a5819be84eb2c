import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WaitBadge } from '@/components/reviews/wait-badge';
import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/flex';
import { Text } from '@/components/ui/text';
import { usePersistedReview } from '@/hooks/reviews/use-persisted-review';
import { joinMetadata } from '@/lib/format-text';
import { getReviewPath } from '@/lib/reviews/review-path';
import type { ReviewQueueEntry } from '@/lib/reviews/review-queue';

export const ReviewQueueRow = memo(function ReviewQueueRow({
  chapter,
  draft,
  studentName,
}: ReviewQueueEntry): ReactNode {
  const { t } = useTranslation();
  const { persistedFormState } = usePersistedReview(chapter);

  return (
    <Card onPress={() => router.navigate(getReviewPath(chapter))}>
      <Row>
        <Avatar fullName={studentName} />
        <Column fill gap="xxs">
          <Row gap="xs" justify="space-between" wrap>
            <Text variant="cardTitle">{studentName}</Text>
            <WaitBadge uploadedAt={draft.uploadedAt} />
          </Row>
          <Text variant="metadata">
            {joinMetadata(
              chapter.title,
              t('reviews.version', { version: draft.version }),
              chapter.pendingNoteCount > 0 &&
                t('reviews.fixCount', { count: chapter.pendingNoteCount }),
            )}
          </Text>
          {persistedFormState && (
            <Text variant="label" color="primary">
              {t('reviews.unsent')}
            </Text>
          )}
        </Column>
      </Row>
    </Card>
  );
});
