import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FileTile } from '@/components/files/file-tile';
import { WaitBadge } from '@/components/reviews/wait-badge';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/flex';
import { Icon } from '@/components/ui/icon';
import { SectionHeading } from '@/components/ui/section-heading';
import { Text } from '@/components/ui/text';
import { getReviewPath } from '@/lib/reviews/review-path';
import type { ReviewQueueEntry } from '@/lib/reviews/review-queue';

function UnreviewedDraftCard({ chapter, draft }: ReviewQueueEntry): ReactNode {
  const { t } = useTranslation();

  return (
    <Card statusIndicator="info" onPress={() => router.navigate(getReviewPath(chapter))}>
      <Row>
        <FileTile mimeType={draft.mimeType} />
        <Column fill gap="xs">
          <Text variant="cardTitle">{chapter.title}</Text>
          <Row gap="sm" wrap>
            <WaitBadge uploadedAt={draft.uploadedAt} />
            <Text variant="metadata">
              {t('dashboard.reviewVersion', { version: draft.version })}
            </Text>
          </Row>
        </Column>
        <Icon name="chevron-forward" />
      </Row>
    </Card>
  );
}

/** Renders nothing for an empty `queue`. */
export function UnreviewedDrafts({ queue }: { queue: ReviewQueueEntry[] }): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      {queue.length > 0 && <SectionHeading title={t('dashboard.awaitingReview')} />}
      {queue.map((entry) => (
        <UnreviewedDraftCard key={entry.id} {...entry} />
      ))}
    </>
  );
}
