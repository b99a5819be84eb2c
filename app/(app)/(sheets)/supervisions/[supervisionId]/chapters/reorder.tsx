import type { ReactNode } from 'react';

import { ReorderSheet } from '@/components/chapters/reorder-sheet';
import { SupervisionRoute } from '@/components/supervisions/supervision-route';

export default function ReorderChaptersRoute(): ReactNode {
  return (
    <SupervisionRoute requiredRole="student">
      {(supervision) => <ReorderSheet supervision={supervision} />}
    </SupervisionRoute>
  );
}
