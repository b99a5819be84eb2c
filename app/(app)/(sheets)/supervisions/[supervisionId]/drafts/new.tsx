import type { ReactNode } from 'react';

import { DraftUploadSheet } from '@/components/drafts/draft-upload-sheet';
import { SupervisionRoute } from '@/components/supervisions/supervision-route';

export default function NewDraftRoute(): ReactNode {
  return (
    <SupervisionRoute requiredRole="student">
      {(supervision) => <DraftUploadSheet supervision={supervision} />}
    </SupervisionRoute>
  );
}
