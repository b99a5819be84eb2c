import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { CHAPTER_STATUS_STYLES } from '@/components/chapters/chapter-status-styles';
import { ChapterSummary } from '@/components/chapters/chapter-summary';
import { Card } from '@/components/ui/card';
import type { Chapter } from '@/domain/chapters/chapter';

export const ChapterCard = memo(function ChapterCard({ chapter }: { chapter: Chapter }): ReactNode {
  const { id, supervisionId, status } = chapter;

  return (
    <Card
      statusIndicator={status === 'not_started' ? 'divider' : CHAPTER_STATUS_STYLES[status].variant}
      onPress={() => router.navigate(`/supervisions/${supervisionId}/chapters/${id}`)}
    >
      <ChapterSummary chapter={chapter} trailingIcon="chevron-forward" />
    </Card>
  );
});
