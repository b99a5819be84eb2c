import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { DraftViewerScreen } from '@/components/drafts/draft-viewer-screen';
import { SupervisionRoute } from '@/components/supervisions/supervision-route';

export default function DraftViewerRoute(): ReactNode {
  const { draftId } = useLocalSearchParams<{ draftId: string }>();

  return (
    <SupervisionRoute>
      {(supervision) => <DraftViewerScreen supervision={supervision} draftId={draftId} />}
    </SupervisionRoute>
  );
}
