import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import type { Chapter } from '@/domain/chapters/chapter';
import { usePersistedReview } from '@/hooks/reviews/use-persisted-review';
import { getReviewPath } from '@/lib/reviews/review-path';

/** Renders nothing while the chapter has no unsent review. */
export function UnsentReviewButton({ chapter }: { chapter: Chapter }): ReactNode {
  const { t } = useTranslation();
  const { persistedFormState } = usePersistedReview(chapter);

  return (
    persistedFormState && (
      <Button
        variant="text"
        label={t('reviews.showUnsent')}
        onPress={() => router.navigate(getReviewPath(chapter))}
      />
    )
  );
}
