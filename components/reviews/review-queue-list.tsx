import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { NextReviewCard } from '@/components/reviews/next-review-card';
import { ReviewQueueRow } from '@/components/reviews/review-queue-row';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/flex';
import { Placeholder } from '@/components/ui/placeholder';
import { RecordList } from '@/components/ui/record-list';
import { ScrollContent } from '@/components/ui/scroll-content';
import { SectionHeading } from '@/components/ui/section-heading';
import { SPACING } from '@/constants/theme';
import { getReviewPath } from '@/lib/reviews/review-path';
import type { ReviewQueueEntry } from '@/lib/reviews/review-queue';

export function ReviewQueueList({ queue }: { queue: ReviewQueueEntry[] }): ReactNode {
  const { t } = useTranslation();
  const [nextEntry, ...waitingEntries] = queue;

  if (!nextEntry) {
    return (
      <ScrollContent>
        <Placeholder
          icon="checkmark-done"
          variant="success"
          title={t('reviews.emptyTitle')}
          message={t('reviews.emptyMessage')}
        >
          <Button
            variant="outlined"
            label={t('reviews.showStudents')}
            onPress={() => router.navigate('/')}
          />
        </Placeholder>
      </ScrollContent>
    );
  }

  return (
    <RecordList
      data={waitingEntries}
      renderItem={({ item }) => <ReviewQueueRow {...item} />}
      ListHeaderComponent={
        <Column gap="md" style={styles.header}>
          <NextReviewCard
            entry={nextEntry}
            onStart={() => router.navigate(getReviewPath(nextEntry.chapter))}
          />
          {waitingEntries.length > 0 && <SectionHeading title={t('reviews.waiting')} />}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.md },
});
