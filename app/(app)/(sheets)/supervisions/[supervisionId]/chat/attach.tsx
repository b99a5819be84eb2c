import type { ReactNode } from 'react';

import { DraftPickerSheet } from '@/components/chat/draft-picker-sheet';
import { SupervisionRoute } from '@/components/supervisions/supervision-route';

export default function AttachDraftRoute(): ReactNode {
  return (
    <SupervisionRoute>
      {(supervision) => <DraftPickerSheet supervision={supervision} />}
    </SupervisionRoute>
  );
}
