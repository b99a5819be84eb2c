import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChapterCard } from '@/components/chapters/chapter-card';
import { Button } from '@/components/ui/button';
import { SectionHeading } from '@/components/ui/section-heading';
import type { Chapter } from '@/domain/chapters/chapter';
import type { Supervision } from '@/domain/supervisions/supervision';
import { useCanEditChapters } from '@/hooks/chapters/use-can-edit-chapters';

interface ChapterSectionProps {
  supervision: Supervision;
  chapters: Chapter[];
}

export function ChapterSection({ supervision, chapters }: ChapterSectionProps): ReactNode {
  const { t } = useTranslation();
  const canEdit = useCanEditChapters(supervision);

  return (
    <>
      <SectionHeading title={t('tabs.chapters')}>
        {canEdit && (
          <Button
            variant="text"
            label={t('dashboard.manage')}
            accessibleLabel={t('dashboard.manageChapters')}
            onPress={() => router.navigate(`/supervisions/${supervision.id}/chapters`)}
          />
        )}
      </SectionHeading>
      {chapters.map((chapter) => (
        <ChapterCard key={chapter.id} chapter={chapter} />
      ))}
    </>
  );
}
