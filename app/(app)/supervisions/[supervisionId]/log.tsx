import type { ReactNode } from 'react';

import { LogContent } from '@/components/supervision-log/log-content';
import { LogHeader } from '@/components/supervision-log/log-header';
import { SupervisionRoute } from '@/components/supervisions/supervision-route';
import { Screen } from '@/components/ui/screen';

export default function SupervisionLogRoute(): ReactNode {
  return (
    <SupervisionRoute>
      {(supervision) => (
        <Screen header={<LogHeader supervision={supervision} />}>
          <LogContent supervision={supervision} />
        </Screen>
      )}
    </SupervisionRoute>
  );
}
