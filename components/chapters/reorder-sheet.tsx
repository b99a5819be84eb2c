import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { ReorderRow } from '@/components/chapters/reorder-row';
import { Button } from '@/components/ui/button';
import { FallbackScreen } from '@/components/ui/fallback-screen';
import { Column } from '@/components/ui/flex';
import { ErrorNotice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import type { Chapter } from '@/domain/chapters/chapter';
import type { Supervision } from '@/domain/supervisions/supervision';
import { useChapters } from '@/hooks/chapters/use-chapters';
import { useAction } from '@/hooks/use-action';
import { useCommand } from '@/hooks/use-command';
import { useUnsavedFormGuard } from '@/hooks/use-unsaved-form-guard';
import { moveChapterId, sortChaptersByIds } from '@/lib/chapters/chapter-order';
import { signalSuccess } from '@/lib/feedback';

export function ReorderSheet({ supervision }: { supervision: Supervision }): ReactNode {
  const { t } = useTranslation();
  const reorderChapters = useCommand('reorderChapters');
  const { status, data: savedChapters = [] } = useChapters(supervision);
  const [orderedIds, setOrderedIds] = useState<string[]>([]);

  const chapters = sortChaptersByIds(savedChapters, orderedIds);
  const isDirty = chapters.some((chapter, index) => chapter.order !== index);
  const closeSheet = useUnsavedFormGuard(isDirty);

  const submission = useAction(
    async () => {
      const chapterIds = chapters.map(({ id }) => id);

      await reorderChapters({ supervisionId: supervision.id, chapterIds });
      signalSuccess();
      closeSheet();
    },
    { errorDisplay: 'inline' },
  );

  function moveChapter({ id, title }: Chapter, targetIndex: number): void {
    setOrderedIds(moveChapterId(chapters, id, targetIndex));
    AccessibilityInfo.announceForAccessibility(
      t('chapters.moved', { title, chapterNumber: targetIndex + 1 }),
    );
  }

  if (chapters.length === 0) {
    return <FallbackScreen status={status} />;
  }

  return (
    <Sheet
      title={t('chapters.reorder')}
      size="compact"
      footer={
        <>
          <ErrorNotice message={submission.errorMessage} />
          <Button
            label={t('chapters.saveOrder')}
            isBusy={submission.isPending}
            onPress={submission.runAction}
          />
        </>
      }
    >
      <Column gap="sm">
        {chapters.map((chapter, index) => (
          <ReorderRow
            key={chapter.id}
            chapter={chapter}
            index={index}
            isLast={index === chapters.length - 1}
            disabled={submission.isPending}
            onMove={(targetIndex) => moveChapter(chapter, targetIndex)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
