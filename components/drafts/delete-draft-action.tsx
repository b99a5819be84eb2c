import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconAction } from '@/components/ui/icon-action';
import type { Chapter } from '@/domain/chapters/chapter';
import type { Draft } from '@/domain/drafts/draft';
import { useDraftVersions } from '@/hooks/drafts/use-draft-versions';
import { useCommand } from '@/hooks/use-command';
import { useScreenRecordDeletion } from '@/hooks/use-screen-record-deletion';
import { describeDraftDeletion } from '@/lib/drafts/describe-draft-deletion';

interface DeleteDraftActionProps {
  chapter: Chapter;
  draft: Draft;
}

/** Renders nothing unless `draft` is known to have no notes. */
export function DeleteDraftAction({ chapter, draft }: DeleteDraftActionProps): ReactNode {
  const { t } = useTranslation();
  const deleteDraft = useCommand('deleteDraft');
  const versions = useDraftVersions(chapter).data ?? [];

  const threads = versions.find((version) => version.draft.id === draft.id)?.threads;
  const otherDrafts = versions.map((version) => version.draft).filter(({ id }) => id !== draft.id);

  const deletion = useScreenRecordDeletion({
    recordId: draft.id,
    title: t('drafts.deleteTitle', { version: draft.version }),
    message: t('drafts.deleteMessage', {
      fileName: draft.fileName,
      statusEffect: describeDraftDeletion(t, chapter, otherDrafts),
    }),
    successMessage: t('drafts.deleted', { version: draft.version }),
    deleteRecord: () => deleteDraft({ draftId: draft.id }),
  });

  return (
    threads?.length === 0 && (
      <IconAction
        icon="trash-outline"
        label={t('drafts.delete')}
        isBusy={deletion.isPending}
        onPress={deletion.runAction}
      />
    )
  );
}
