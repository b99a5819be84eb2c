import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EventSkeleton } from '@/components/history/event-skeleton';
import { HistoryRow } from '@/components/history/history-row';
import { Placeholder } from '@/components/ui/placeholder';
import { QueryFallback } from '@/components/ui/query-fallback';
import { RecordList } from '@/components/ui/record-list';
import { ScrollContent } from '@/components/ui/scroll-content';
import { useSession } from '@/contexts/session-context';
import { SYSTEM_ACTOR_ID } from '@/domain/history/activity-event';
import { getMemberName, type Supervision } from '@/domain/supervisions/supervision';
import { useHistoryEvents } from '@/hooks/history/use-history-events';
import { buildHistoryItems } from '@/lib/history/history-items';
import type { HistoryFilter } from '@/lib/history/history-queries';

interface HistoryListProps {
  supervision: Supervision;
  filter: HistoryFilter;
}

export function HistoryList({ supervision, filter }: HistoryListProps): ReactNode {
  const { t } = useTranslation();
  const { uid } = useSession();
  const { state, pagination } = useHistoryEvents(supervision.id, filter);

  function getActorName(actorId: string): string {
    if (actorId === SYSTEM_ACTOR_ID) {
      return t('history.systemActor');
    }

    return actorId === uid ? t('common.you') : getMemberName(supervision, actorId);
  }

  if (state.status !== 'ready') {
    return (
      <ScrollContent>
        <QueryFallback status={state.status} skeleton={<EventSkeleton />} />
      </ScrollContent>
    );
  }

  return (
    <RecordList
      data={buildHistoryItems(state.data)}
      pagination={pagination}
      ItemSeparatorComponent={null}
      renderItem={({ item: { event, isFirstInDay, isLastInDay } }) => (
        <HistoryRow
          event={event}
          actorName={getActorName(event.actorId)}
          isFirstInDay={isFirstInDay}
          isLastInDay={isLastInDay}
        />
      )}
      ListEmptyComponent={
        <Placeholder
          icon="time-outline"
          title={t('history.emptyTitle')}
          message={t(`history.emptyMessages.${filter}`)}
        />
      }
    />
  );
}
