import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { DraftSummary, MissingDraftSummary } from '@/components/chat/draft-summary';
import { Card } from '@/components/ui/card';
import type { SupervisionStatus } from '@/domain/supervisions/supervision';
import { useReferencedDraft } from '@/hooks/chat/use-titled-drafts';

interface DraftReferenceProps {
  supervisionId: string;
  supervisionStatus: SupervisionStatus;
  draftId: string;
}

export function DraftReference({
  supervisionId,
  supervisionStatus,
  draftId,
}: DraftReferenceProps): ReactNode {
  const { status, data: draft } = useReferencedDraft(
    { id: supervisionId, status: supervisionStatus },
    draftId,
  );

  return draft ? (
    <Card
      padding="sm"
      onPress={() => router.navigate(`/supervisions/${supervisionId}/drafts/${draftId}`)}
    >
      <DraftSummary draft={draft} />
    </Card>
  ) : (
    <Card padding="sm">
      <MissingDraftSummary status={status} />
    </Card>
  );
}
