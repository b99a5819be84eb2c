import type { ReactNode } from 'react';

import { DraftPickerSheet } from '@/components/chat/draft-picker-sheet';
import { SupervisionRoute } from '@/components/supervisions/supervision-route';
import { FallbackScreen } from '@/components/ui/fallback-screen';

export default function AttachDraftRoute(): ReactNode {
  return (
    <SupervisionRoute>
      {(supervision) =>
        supervision.status === 'active' ? (
          <DraftPickerSheet supervision={supervision} />
        ) : (
          <FallbackScreen status="forbidden" />
        )
      }
    </SupervisionRoute>
  );
}
