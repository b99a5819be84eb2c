import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChapterCard } from '@/components/chapters/chapter-card';
import { ChapterListActions } from '@/components/chapters/chapter-list-actions';
import { ChapterProgressBar } from '@/components/chapters/chapter-progress-bar';
import { NoChaptersPlaceholder } from '@/components/chapters/no-chapters-placeholder';
import { ReadOnlyNotice } from '@/components/supervisions/read-only-notice';
import { Column } from '@/components/ui/flex';
import type { DetailHeader } from '@/components/ui/header';
import { QueryFallback } from '@/components/ui/query-fallback';
import { RecordList } from '@/components/ui/record-list';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { SPACING } from '@/constants/theme';
import { useCurrentUser } from '@/contexts/session-context';
import type { Supervision } from '@/domain/supervisions/supervision';
import { useCanEditChapters } from '@/hooks/chapters/use-can-edit-chapters';
import { useChapters } from '@/hooks/chapters/use-chapters';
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
  const canEdit = useCanEditChapters(supervision);
  const { status, data: chapters = [] } = useChapters(supervision);

  const subtitle = joinMetadata(
    role === 'lecturer' && supervision.studentName,
    chapters.length > 0 && formatChapterProgress(t, chapters),
  );

  const header = (
    <Header title={t('tabs.chapters')} subtitle={subtitle || undefined}>
      {canEdit && (
        <ChapterListActions supervisionId={supervision.id} chapterCount={chapters.length} />
      )}
    </Header>
  );

  if (chapters.length === 0) {
    return (
      <Screen header={header}>
        <ScrollContent>
          <ReadOnlyNotice supervision={supervision} />
          {status === 'ready' ? (
            <NoChaptersPlaceholder supervision={supervision} />
          ) : (
            <QueryFallback status={status} />
          )}
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <Screen header={header}>
      <RecordList
        data={chapters}
        renderItem={({ item }) => <ChapterCard chapter={item} />}
        ListHeaderComponent={
          <Column gap="lg" style={styles.listHeader}>
            <ReadOnlyNotice supervision={supervision} />
            <ChapterProgressBar chapters={chapters} />
          </Column>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { paddingBottom: SPACING.xl },
});
