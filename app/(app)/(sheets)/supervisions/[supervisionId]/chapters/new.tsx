import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SupervisionRoute } from '@/components/supervisions/supervision-route';
import { TextFormSheet } from '@/components/ui/text-form-sheet';
import { MAX_CHAPTER_COUNT } from '@/domain/chapters/chapter';
import { chapterTitleSchema } from '@/domain/chapters/chapter-commands';
import { useCommand } from '@/hooks/use-command';
import { signalSuccess } from '@/lib/feedback';

export default function NewChapterRoute(): ReactNode {
  const { t } = useTranslation();
  const createChapters = useCommand('createChapters');
  const limitMessage = t('chapters.limitReached', { limit: MAX_CHAPTER_COUNT });

  async function addChapter(supervisionId: string, chapterTitle: string): Promise<void> {
    await createChapters({ supervisionId, chapterTitles: [chapterTitle] });
    signalSuccess(t('events.chapterAdded', { chapterTitle }));
  }

  return (
    <SupervisionRoute requiredRole="student">
      {({ id: supervisionId }) => (
        <TextFormSheet
          title={t('chapters.newChapter')}
          label={t('chapters.titleLabel')}
          placeholder={t('chapters.titlePlaceholder')}
          autoCapitalize="words"
          schema={chapterTitleSchema}
          submitLabel={t('common.save')}
          reasonMessages={{ limit_exceeded: limitMessage }}
          onSubmit={(title) => addChapter(supervisionId, title)}
        />
      )}
    </SupervisionRoute>
  );
}
