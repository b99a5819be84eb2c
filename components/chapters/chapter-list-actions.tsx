import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconAction } from '@/components/ui/icon-action';
import { MAX_CHAPTER_COUNT } from '@/domain/chapters/chapter';
import { showToast } from '@/lib/feedback';

interface ChapterListActionsProps {
  supervisionId: string;
  chapterCount: number;
}

export function ChapterListActions({
  supervisionId,
  chapterCount,
}: ChapterListActionsProps): ReactNode {
  const { t } = useTranslation();

  function openChapterForm(): void {
    if (chapterCount < MAX_CHAPTER_COUNT) {
      router.navigate(`/supervisions/${supervisionId}/chapters/new`);
    } else {
      const message = t('chapters.limitReached', { limit: MAX_CHAPTER_COUNT });
      showToast({ variant: 'danger', message });
    }
  }

  return (
    <>
      {chapterCount > 1 && (
        <IconAction
          icon="swap-vertical-outline"
          label={t('chapters.reorder')}
          onPress={() => router.navigate(`/supervisions/${supervisionId}/chapters/reorder`)}
        />
      )}
      <IconAction icon="add" label={t('chapters.newChapter')} onPress={openChapterForm} />
    </>
  );
}
