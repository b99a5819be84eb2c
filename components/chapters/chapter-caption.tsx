import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/text';
import type { Chapter } from '@/domain/chapters/chapter';
import { useNow } from '@/hooks/use-now';
import { isOverdue } from '@/lib/chapters/deadline-countdown';
import { formatChapterCaption } from '@/lib/chapters/format-chapter';

export function ChapterCaption({ chapter }: { chapter: Chapter }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();

  return (
    <Text
      variant="metadata"
      color={isOverdue(chapter.revisionDeadline, now) ? 'danger' : undefined}
    >
      {formatChapterCaption(t, chapter, now)}
    </Text>
  );
}
