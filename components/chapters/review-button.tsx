import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import type { Chapter } from '@/domain/chapters/chapter';
import { formatReviewAction } from '@/lib/chapters/format-chapter';

export function ReviewButton({ chapter }: { chapter: Chapter }): ReactNode {
  const { t } = useTranslation();
  const { id, supervisionId, unreviewedDraft } = chapter;

  return (
    <Button
      icon="create-outline"
      variant={unreviewedDraft ? 'filled' : 'outlined'}
      label={formatReviewAction(t, chapter)}
      onPress={() => router.push(`/supervisions/${supervisionId}/chapters/${id}/review`)}
    />
  );
}
