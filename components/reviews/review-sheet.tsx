import { router, useNavigation } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NextReviewCard } from '@/components/reviews/next-review-card';
import { ReadOnlyReviewSheet } from '@/components/reviews/read-only-review-sheet';
import { ReviewFormSheet } from '@/components/reviews/review-form-sheet';
import { Button } from '@/components/ui/button';
import { FallbackScreen } from '@/components/ui/fallback-screen';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import type { Chapter } from '@/domain/chapters/chapter';
import type { Supervision } from '@/domain/supervisions/supervision';
import { usePersistedReview } from '@/hooks/reviews/use-persisted-review';
import { useReviewQueue } from '@/hooks/reviews/use-review-queue';
import { signalSuccess } from '@/lib/feedback';
import { navigateBack } from '@/lib/navigation';
import { getReviewPath } from '@/lib/reviews/review-path';

interface ReviewSheetProps {
  supervision: Supervision;
  chapter: Chapter;
}

/** The review form and, once it is sent, the next draft in the queue. */
export function ReviewSheet({ supervision, chapter }: ReviewSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { persistedFormState } = usePersistedReview(chapter);
  const nextEntry = useReviewQueue().data?.find(({ id }) => id !== chapter.id);
  const [isSent, setIsSent] = useState(false);
  const sentMessage = t('reviews.sentMessage', { studentName: supervision.studentName });

  function finishReview(): void {
    // The lecturer can close the sheet while the submission is pending.
    const isOpen = navigation.isFocused();
    setIsSent(true);
    signalSuccess(isOpen && nextEntry ? undefined : sentMessage);

    if (isOpen && !nextEntry) {
      navigateBack();
    }
  }

  if (isSent) {
    return (
      <Sheet
        title={t('reviews.sentTitle')}
        size="compact"
        footer={<Button variant="text" label={t('reviews.notNow')} onPress={navigateBack} />}
      >
        <Notice variant="success" icon="checkmark-circle" message={sentMessage} />
        {nextEntry && (
          <NextReviewCard
            entry={nextEntry}
            onStart={() => router.replace(getReviewPath(nextEntry.chapter))}
          />
        )}
      </Sheet>
    );
  }

  if (supervision.status !== 'active') {
    return <ReadOnlyReviewSheet supervision={supervision} chapter={chapter} />;
  }

  if (persistedFormState === undefined) {
    return <FallbackScreen status="loading" />;
  }

  return <ReviewFormSheet supervision={supervision} chapter={chapter} onSent={finishReview} />;
}
