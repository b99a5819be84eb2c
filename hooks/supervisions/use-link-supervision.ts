import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSelectedSupervision } from '@/hooks/supervisions/use-supervisions';
import { useAction, type Action } from '@/hooks/use-action';
import { useCommand } from '@/hooks/use-command';
import { signalSuccess } from '@/lib/feedback';
import type { LinkFormValues } from '@/lib/supervisions/link-form-schema';

interface LinkAction extends Action<LinkFormValues> {
  /** The supervision exists, so a retry only adds the chapters. */
  hasChapterCopyFailed: boolean;
}

/** Redeems the code, selects the new supervision and, if asked to, adds `chapterTitles` to it. */
export function useLinkSupervision(chapterTitles: string[], onLinked?: () => void): LinkAction {
  const { t } = useTranslation();
  const redeemInviteCode = useCommand('redeemInviteCode');
  const createChapters = useCommand('createChapters');
  const { setSelectedId } = useSelectedSupervision();
  // A code works once, so a retry after createChapters has failed must not redeem it again.
  const [retrySupervisionId, setRetrySupervisionId] = useState<string | null>(null);

  async function copyChapters(supervisionId: string): Promise<void> {
    await createChapters({ supervisionId, chapterTitles }).catch((error: unknown) => {
      setRetrySupervisionId(supervisionId);
      throw error;
    });
  }

  const action = useAction(
    async ({ code, thesisTitle, shouldCopyChapters }: LinkFormValues) => {
      const supervisionId =
        retrySupervisionId ?? (await redeemInviteCode({ code, thesisTitle })).supervisionId;
      setSelectedId(supervisionId);

      if (shouldCopyChapters && chapterTitles.length > 0) {
        await copyChapters(supervisionId);
      }

      signalSuccess();
      onLinked?.();
    },
    {
      errorDisplay: 'inline',
      reasonMessages: {
        already_exists: t('supervisions.link.sameLecturer'),
        limit_exceeded: t('supervisions.link.limitReached'),
      },
    },
  );

  return { ...action, hasChapterCopyFailed: retrySupervisionId !== null };
}
