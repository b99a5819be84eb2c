import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChapterRoute } from '@/components/chapters/chapter-route';
import { TextFormSheet } from '@/components/ui/text-form-sheet';
import { chapterTitleSchema } from '@/domain/chapters/chapter-commands';
import { useCommand } from '@/hooks/use-command';

export default function RenameChapterRoute(): ReactNode {
  const { t } = useTranslation();
  const renameChapter = useCommand('renameChapter');

  return (
    <ChapterRoute requiredRole="student">
      {(chapter) => (
        <TextFormSheet
          title={t('chapters.rename')}
          label={t('chapters.titleLabel')}
          autoCapitalize="words"
          initialText={chapter.title}
          schema={chapterTitleSchema}
          submitLabel={t('common.save')}
          onSubmit={(title) => renameChapter({ chapterId: chapter.id, title })}
        />
      )}
    </ChapterRoute>
  );
}
