import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ShortcutCard } from '@/components/ui/shortcut-card';
import type { Supervision } from '@/domain/supervisions/supervision';
import { useLogEntries } from '@/hooks/supervision-log/use-log-entries';

export function LogShortcut({ supervision }: { supervision: Supervision }): ReactNode {
  const { t } = useTranslation();
  const logEntries = useLogEntries(supervision.id).data;
  const requiredCount = supervision.requiredLogEntryCount;

  return (
    <ShortcutCard
      icon="ribbon-outline"
      title={t('supervisionLog.shortTitle')}
      subtitle={
        logEntries
          ? t('supervisionLog.progressSummary', { signedCount: logEntries.length, requiredCount })
          : t('supervisionLog.requiredSummary', { requiredCount })
      }
      onPress={() => router.navigate(`/supervisions/${supervision.id}/log`)}
    />
  );
}
