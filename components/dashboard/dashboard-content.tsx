import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NoChaptersPlaceholder } from '@/components/chapters/no-chapters-placeholder';
import { ChapterSection } from '@/components/dashboard/chapter-section';
import { OpenRevisions } from '@/components/dashboard/open-revisions';
import { UnreviewedDrafts } from '@/components/dashboard/unreviewed-drafts';
import { HistoryShortcut } from '@/components/history/history-shortcut';
import { NextMeetingSection } from '@/components/meetings/next-meeting-section';
import { SupervisionWeek } from '@/components/meetings/supervision-week';
import { LogShortcut } from '@/components/supervision-log/log-shortcut';
import { Deferred } from '@/components/ui/deferred';
import { Row } from '@/components/ui/flex';
import { QueryFallback } from '@/components/ui/query-fallback';
import { ShortcutCard } from '@/components/ui/shortcut-card';
import { SkeletonRows } from '@/components/ui/skeleton';
import { useCurrentUser } from '@/contexts/session-context';
import type { Chapter } from '@/domain/chapters/chapter';
import type { Supervision } from '@/domain/supervisions/supervision';
import type { QueryState } from '@/lib/cache/live-query';
import { buildReviewQueue } from '@/lib/reviews/review-queue';

interface DashboardContentProps {
  supervision: Supervision;
  chaptersState: QueryState<Chapter[]>;
}

/** The sections that both members see below the thesis card, spaced by the parent's gap. */
export function DashboardContent({ supervision, chaptersState }: DashboardContentProps): ReactNode {
  const { t } = useTranslation();
  const isLecturer = useCurrentUser().role === 'lecturer';
  const { status, data: chapters = [] } = chaptersState;
  const hasChapters = chapters.length > 0;
  const isActive = supervision.status === 'active';

  return (
    <>
      {status !== 'ready' && (
        <QueryFallback status={status} skeleton={<SkeletonRows rowCount={2} />} />
      )}
      {status === 'ready' && !hasChapters && <NoChaptersPlaceholder supervision={supervision} />}
      {hasChapters && isActive && (
        <>
          <SupervisionWeek supervision={supervision} />
          {isLecturer && <UnreviewedDrafts queue={buildReviewQueue(chapters, [supervision])} />}
          <OpenRevisions chapters={chapters} />
        </>
      )}
      {isActive && <NextMeetingSection supervision={supervision} />}
      <Row align="stretch" wrap>
        <LogShortcut supervision={supervision} />
        <HistoryShortcut supervision={supervision} />
        {!isActive && (
          <ShortcutCard
            icon="calendar-outline"
            title={t('meetings.title')}
            subtitle={t('meetings.seeAll')}
            onPress={() => router.navigate(`/supervisions/${supervision.id}/meetings`)}
          />
        )}
      </Row>
      {hasChapters && (
        <Deferred>
          <ChapterSection supervision={supervision} chapters={chapters} />
        </Deferred>
      )}
    </>
  );
}
