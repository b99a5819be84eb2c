import type { ReactNode } from 'react';

import { SupervisionScreen } from '@/components/dashboard/supervision-screen';
import { SupervisionRoute } from '@/components/supervisions/supervision-route';

export default function DashboardRoute(): ReactNode {
  return (
    <SupervisionRoute>
      {(supervision) => <SupervisionScreen supervision={supervision} />}
    </SupervisionRoute>
  );
}
