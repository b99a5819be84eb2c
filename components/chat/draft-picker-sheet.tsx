import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DraftSummary } from '@/components/chat/draft-summary';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/flex';
import { Placeholder } from '@/components/ui/placeholder';
import { QueryFallback } from '@/components/ui/query-fallback';
import { Sheet } from '@/components/ui/sheet';
import type { Supervision } from '@/domain/supervisions/supervision';
import { useComposerDraftRef } from '@/hooks/chat/use-composer-content';
import { useTitledDrafts } from '@/hooks/chat/use-titled-drafts';
import { navigateBack } from '@/lib/navigation';

export function DraftPickerSheet({ supervision }: { supervision: Supervision }): ReactNode {
  const { t } = useTranslation();
  const { status, data: drafts } = useTitledDrafts(supervision);
  const [, setDraftRef] = useComposerDraftRef(supervision.id);

  function attachDraft(draftId: string): void {
    setDraftRef(draftId);
    navigateBack();
  }

  return (
    <Sheet title={t('chat.attachDraft')} size="compact">
      <Column gap="sm">
        {!drafts && <QueryFallback status={status} />}
        {drafts?.length === 0 && (
          <Placeholder
            icon="document-outline"
            title={t('chat.noDraftsTitle')}
            message={t('chat.noDraftsMessage')}
          />
        )}
        {drafts?.map((draft) => (
          <Card key={draft.id} padding="md" onPress={() => attachDraft(draft.id)}>
            <DraftSummary draft={draft} />
          </Card>
        ))}
      </Column>
    </Sheet>
  );
}
