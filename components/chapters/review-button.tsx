import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import type { Chapter } from '@/domain/chapters/chapter';
import { usePersistedReview } from '@/hooks/reviews/use-persisted-review';
import { formatReviewAction } from '@/lib/chapters/format-chapter';
import { getReviewPath } from '@/lib/reviews/review-path';

export function ReviewButton({ chapter }: { chapter: Chapter }): ReactNode {
  const { t } = useTranslation();
  const { persistedFormState } = usePersistedReview(chapter);

  return (
    <Button
      icon="create-outline"
      variant={chapter.unreviewedDraft || persistedFormState ? 'filled' : 'outlined'}
      label={persistedFormState ? t('reviews.continue') : formatReviewAction(t, chapter)}
      onPress={() => router.navigate(getReviewPath(chapter))}
    />
  );
}
