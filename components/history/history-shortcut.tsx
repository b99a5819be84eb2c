import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ShortcutCard } from '@/components/ui/shortcut-card';
import type { Supervision } from '@/domain/supervisions/supervision';
import { useDateFormat } from '@/hooks/use-date-format';
import { useLiveQuery } from '@/hooks/use-live-query';
import { useNow } from '@/hooks/use-now';
import { getHistoryQuery } from '@/lib/history/history-queries';

export function HistoryShortcut({ supervision }: { supervision: Supervision }): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime, formatTimestamp } = useDateFormat();
  const now = useNow();
  // The whole first page is read, so that History opens at once and offline.
  const latestEvent = useLiveQuery(getHistoryQuery(supervision.id, 'all')).data?.[0];

  // Only today's time fits beside its day in a card of half the screen's width.
  function formatEventTime(at: number): string {
    switch (differenceInCalendarDays(now, at)) {
      case 0:
        return formatDayAndTime(at);
      case 1:
        return t('common.yesterday');
      default:
        return formatTimestamp(at, 'dateYear');
    }
  }

  return (
    <ShortcutCard
      icon="time-outline"
      title={t('history.title')}
      subtitle={latestEvent ? formatEventTime(latestEvent.at) : t('history.allActivity')}
      onPress={() => router.navigate(`/supervisions/${supervision.id}/history`)}
    />
  );
}
