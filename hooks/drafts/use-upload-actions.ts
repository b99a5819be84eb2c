import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Chapter } from '@/domain/chapters/chapter';
import { useDraftUploadStore } from '@/hooks/drafts/use-draft-upload';
import { usePickFile } from '@/hooks/files/use-pick-file';
import { useAction, type Action } from '@/hooks/use-action';
import { useConfirmation } from '@/hooks/use-confirmation';
import { assertOnline } from '@/lib/connectivity';
import type { DraftUploadRequest } from '@/lib/drafts/draft-upload';
import { showToast, signalSuccess } from '@/lib/feedback';

/** The result is shown in a toast, because the student may be on another screen by then. */
function useRunUpload(): (request: DraftUploadRequest) => Promise<void> {
  const { t } = useTranslation();
  const store = useDraftUploadStore();

  return async (request) => {
    const { id, supervisionId, title } = request.chapter;
    const result = await store.runUpload(request);

    if (result === 'uploaded') {
      signalSuccess(t('drafts.uploadSucceededToast', { title }));
    } else if (result === 'failed') {
      showToast({
        variant: 'danger',
        message: t('drafts.uploadFailedToast', { title }),
        onPress: () => router.navigate(`/supervisions/${supervisionId}/chapters/${id}`),
      });
    }
  };
}

function useConfirmReopening(): () => Promise<boolean> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();

  return () =>
    requestConfirmation({
      title: t('drafts.reopenTitle'),
      message: t('drafts.reopenMessage'),
      confirmLabel: t('drafts.reopenConfirm'),
    });
}

/** Picks a file and starts its upload. `onStarted` also runs if one is running or has failed. */
export function useStartUpload(onStarted?: (chapter: Chapter) => void): Action<Chapter> {
  const store = useDraftUploadStore();
  const confirmReopening = useConfirmReopening();
  const pickFile = usePickFile();
  const runUpload = useRunUpload();

  async function startUpload(chapter: Chapter): Promise<void> {
    if (store.getAttempt(chapter)) {
      onStarted?.(chapter);
      return;
    }

    assertOnline();
    if (chapter.status === 'completed' && !(await confirmReopening())) {
      return;
    }

    const file = await pickFile();
    if (file) {
      // The new upload replaces an interrupted one.
      store.cancelUpload(chapter);
      void runUpload({ chapter, file, draftId: randomUUID(), idempotencyKey: randomUUID() });
      onStarted?.(chapter);
    }
  }

  return useAction(startUpload, { errorDisplay: 'inline' });
}

export function useRetryUpload(chapter: Chapter): Action<DraftUploadRequest> {
  const confirmReopening = useConfirmReopening();
  const runUpload = useRunUpload();

  return useAction(async (request: DraftUploadRequest) => {
    const isNewlyCompleted =
      chapter.status === 'completed' && request.chapter.status !== 'completed';

    if (!isNewlyCompleted || (await confirmReopening())) {
      await runUpload(request);
    }
  });
}
