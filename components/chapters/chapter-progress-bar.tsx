import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CHAPTER_STATUS_STYLES } from '@/components/chapters/chapter-status-styles';
import { SegmentedBar } from '@/components/ui/segmented-bar';
import type { Chapter } from '@/domain/chapters/chapter';
import { formatChapterProgress } from '@/lib/chapters/format-chapter';

/** Renders one segment per chapter, in the order of `chapters`. */
export function ChapterProgressBar({ chapters }: { chapters: Chapter[] }): ReactNode {
  const { t } = useTranslation();
  const segments = chapters.map(({ status }) =>
    status === 'not_started' ? null : CHAPTER_STATUS_STYLES[status].variant,
  );

  return <SegmentedBar label={formatChapterProgress(t, chapters)} segments={segments} />;
}
