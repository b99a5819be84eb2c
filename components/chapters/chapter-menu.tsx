import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { HeaderMenu, type MenuItem } from '@/components/ui/menu';
import { useTheme } from '@/contexts/theme-context';
import type { Chapter } from '@/domain/chapters/chapter';
import { useDraftUploadStore } from '@/hooks/drafts/use-draft-upload';
import { useCommand } from '@/hooks/use-command';
import { useScreenRecordDeletion } from '@/hooks/use-screen-record-deletion';
import { describeChapterDeletion } from '@/lib/chapters/describe-chapter-deletion';
import type { DraftVersion } from '@/lib/drafts/draft-versions';

interface ChapterMenuProps {
  chapter: Chapter;
  versions: DraftVersion[];
}

export function ChapterMenu({ chapter, versions }: ChapterMenuProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const uploadStore = useDraftUploadStore();
  const deleteChapter = useCommand('deleteChapter');
  const { id: chapterId, supervisionId, title } = chapter;

  const deletion = useScreenRecordDeletion({
    recordId: chapterId,
    title: t('chapters.deleteTitle', { title }),
    message: describeChapterDeletion(t, chapter, versions),
    successMessage: t('chapters.deleted'),
    deleteRecord: async () => {
      await deleteChapter({ chapterId });
      uploadStore.cancelUpload(chapter);
    },
  });

  const items: MenuItem[] = [
    {
      label: t('chapters.rename'),
      icon: 'pencil-outline',
      onSelect: () => router.navigate(`/supervisions/${supervisionId}/chapters/${chapterId}/edit`),
    },
    {
      label: t('chapters.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onSelect: deletion.runAction,
    },
  ];

  return (
    <>
      {deletion.isPending && (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.foreground} />
      )}
      <HeaderMenu items={items} />
    </>
  );
}
