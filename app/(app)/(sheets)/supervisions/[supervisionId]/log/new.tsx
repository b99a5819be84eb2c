import type { ReactNode } from 'react';

import { UnplannedLogEntrySheet } from '@/components/supervision-log/unplanned-log-entry-sheet';
import { SupervisionRoute } from '@/components/supervisions/supervision-route';

export default function NewLogEntryRoute(): ReactNode {
  return (
    <SupervisionRoute requiredRole="lecturer">
      {(supervision) => <UnplannedLogEntrySheet supervision={supervision} />}
    </SupervisionRoute>
  );
}
