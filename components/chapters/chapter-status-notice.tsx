import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CHAPTER_STATUS_STYLES, OVERDUE_STYLE } from '@/components/chapters/chapter-status-styles';
import { Notice } from '@/components/ui/notice';
import type { Chapter } from '@/domain/chapters/chapter';
import { useNow } from '@/hooks/use-now';
import { isChapterOverdue } from '@/lib/chapters/deadline-countdown';
import { formatStatusDetail } from '@/lib/chapters/format-chapter';

export function ChapterStatusNotice({ chapter }: { chapter: Chapter }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { status } = chapter;
  const style = isChapterOverdue(chapter, now) ? OVERDUE_STYLE : CHAPTER_STATUS_STYLES[status];

  return (
    <Notice
      {...style}
      title={t(`chapters.status.${status}`)}
      message={formatStatusDetail(t, chapter, now)}
    />
  );
}
