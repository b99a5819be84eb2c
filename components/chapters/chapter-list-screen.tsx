import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChapterCard } from '@/components/chapters/chapter-card';
import { ChapterListActions } from '@/components/chapters/chapter-list-actions';
import { ChapterProgressBar } from '@/components/chapters/chapter-progress-bar';
import { NoChaptersPlaceholder } from '@/components/chapters/no-chapters-placeholder';
import { ReadOnlyNotice } from '@/components/supervisions/read-only-notice';
import { Column } from '@/components/ui/flex';
import type { DetailHeader } from '@/components/ui/header';
import { QueryFallback } from '@/components/ui/query-fallback';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { useCurrentUser } from '@/contexts/session-context';
import type { Supervision } from '@/domain/supervisions/supervision';
import { useCanEditChapters } from '@/hooks/chapters/use-can-edit-chapters';
import { useChapters } from '@/hooks/chapters/use-chapters';
import { useDisambiguatingLecturerName } from '@/hooks/supervisions/use-disambiguating-lecturer-name';
import { formatChapterProgress } from '@/lib/chapters/format-chapter';
import { joinMetadata } from '@/lib/format-text';

interface ChapterListScreenProps {
  supervision: Supervision;
  /** `TabHeader` or `DetailHeader`. */
  Header: typeof DetailHeader;
}

export function ChapterListScreen({ supervision, Header }: ChapterListScreenProps): ReactNode {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const lecturerName = useDisambiguatingLecturerName(supervision);
  const canEdit = useCanEditChapters(supervision);
  const { status, data: chapters = [] } = useChapters(supervision);

  const subtitle = joinMetadata(
    role === 'lecturer' ? supervision.studentName : lecturerName,
    chapters.length > 0 && formatChapterProgress(t, chapters),
  );

  const header = (
    <Header title={t('tabs.chapters')} subtitle={subtitle || undefined}>
      {canEdit && (
        <ChapterListActions supervisionId={supervision.id} chapterCount={chapters.length} />
      )}
    </Header>
  );

  const fallback =
    status === 'ready' ? (
      <NoChaptersPlaceholder supervision={supervision} />
    ) : (
      <QueryFallback status={status} />
    );

  return (
    <Screen header={header}>
      <ScrollContent gap="xl">
        <ReadOnlyNotice supervision={supervision} />
        {chapters.length > 0 ? (
          <>
            <ChapterProgressBar chapters={chapters} />
            <Column gap="md">
              {chapters.map((chapter) => (
                <ChapterCard key={chapter.id} chapter={chapter} />
              ))}
            </Column>
          </>
        ) : (
          fallback
        )}
      </ScrollContent>
    </Screen>
  );
}
