import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { ReviewButton } from '@/components/chapters/review-button';
import { DeleteDraftAction } from '@/components/drafts/delete-draft-action';
import { DraftFileCard } from '@/components/drafts/draft-file-card';
import { OlderVersionNotice } from '@/components/drafts/older-version-notice';
import { DraftNotes } from '@/components/notes/draft-notes';
import { ReadOnlyNotice } from '@/components/supervisions/read-only-notice';
import { FallbackScreen } from '@/components/ui/fallback-screen';
import { DetailHeader } from '@/components/ui/header';
import { IconAction } from '@/components/ui/icon-action';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { useCurrentUser } from '@/contexts/session-context';
import { hasNewerDraft } from '@/domain/chapters/chapter-status';
import type { Supervision } from '@/domain/supervisions/supervision';
import { useCanEditChapters } from '@/hooks/chapters/use-can-edit-chapters';
import { useDraft } from '@/hooks/drafts/use-draft';
import { useShareFile } from '@/hooks/files/use-share-file';
import { useMarkReadOnView } from '@/hooks/notifications/use-record-notifications';
import { joinMetadata } from '@/lib/format-text';

const SHARE_ICON = Platform.OS === 'android' ? 'share-social-outline' : 'share-outline';

interface DraftViewerScreenProps {
  supervision: Supervision;
  draftId: string;
}

export function DraftViewerScreen({ supervision, draftId }: DraftViewerScreenProps): ReactNode {
  const { t } = useTranslation();
  const isLecturer = useCurrentUser().role === 'lecturer';
  const canEdit = useCanEditChapters(supervision);
  const sharing = useShareFile();
  const { status, data } = useDraft(supervision, draftId);
  useMarkReadOnView('draft', data?.draft.id);

  if (!data) {
    return <FallbackScreen title={t('drafts.fallbackTitle')} status={status} />;
  }

  const { chapter, draft } = data;
  const newerDraft = hasNewerDraft(chapter, draft.version) ? chapter.newestDraft : null;
  const canReview = isLecturer && supervision.status === 'active' && !newerDraft;

  return (
    <Screen
      header={
        <DetailHeader
          title={t('drafts.version', { version: draft.version })}
          subtitle={joinMetadata(chapter.title, isLecturer && supervision.studentName)}
        >
          {canEdit && <DeleteDraftAction chapter={chapter} draft={draft} />}
          <IconAction
            icon={SHARE_ICON}
            label={t('files.share')}
            isBusy={sharing.isPending}
            onPress={() => sharing.runAction(draft)}
          />
        </DetailHeader>
      }
    >
      <ScrollContent footer={canReview && <ReviewButton chapter={chapter} />}>
        <ReadOnlyNotice supervision={supervision} />
        {newerDraft && (
          <OlderVersionNotice supervisionId={supervision.id} newestDraft={newerDraft} />
        )}
        <DraftFileCard draft={draft} />
        <DraftNotes supervision={supervision} draft={draft} />
      </ScrollContent>
    </Screen>
  );
}
