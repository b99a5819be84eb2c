import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ShortcutCard } from '@/components/ui/shortcut-card';
import type { Supervision } from '@/domain/supervisions/supervision';
import { useDateFormat } from '@/hooks/use-date-format';
import { useLiveQuery } from '@/hooks/use-live-query';
import { getHistoryQuery } from '@/lib/history/history-queries';

export function HistoryShortcut({ supervision }: { supervision: Supervision }): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDateFormat();
  // The whole first page is read, so that History opens at once and offline.
  const latestEvent = useLiveQuery(getHistoryQuery(supervision.id, 'all')).data?.[0];

  return (
    <ShortcutCard
      icon="time-outline"
      title={t('history.title')}
      subtitle={latestEvent ? formatDayAndTime(latestEvent.at) : t('history.allActivity')}
      onPress={() => router.push(`/supervisions/${supervision.id}/history`)}
    />
  );
}
