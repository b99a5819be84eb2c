import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { LogEntrySheet } from '@/components/supervision-log/log-entry-sheet';
import { SupervisionRoute } from '@/components/supervisions/supervision-route';

export default function LogEntryRoute(): ReactNode {
  const { logEntryId } = useLocalSearchParams<{ logEntryId: string }>();

  return (
    <SupervisionRoute>
      {(supervision) => <LogEntrySheet supervision={supervision} logEntryId={logEntryId} />}
    </SupervisionRoute>
  );
}
