import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useSelectedSupervision } from '@/hooks/supervisions/use-supervisions';
import { useAction, type Action } from '@/hooks/use-action';
import { useCommand } from '@/hooks/use-command';
import { signalSuccess } from '@/lib/feedback';
import type { LinkFormValues } from '@/lib/supervisions/link-form-schema';

/** Redeems the code, selects the new supervision and, if asked to, adds `chapterTitles` to it. */
export function useLinkSupervision(
  chapterTitles: string[],
  onLinked?: () => void,
): Action<LinkFormValues> {
  const { t } = useTranslation();
  const redeemInviteCode = useCommand('redeemInviteCode');
  const createChapters = useCommand('createChapters');
  const { setSelectedId } = useSelectedSupervision();
  // A code works once, so a retry after createChapters has failed must not redeem it again.
  const redemptionsByCode = useRef(new Map<string, { supervisionId: string }>());

  return useAction(
    async ({ code, thesisTitle, shouldCopyChapters }: LinkFormValues) => {
      const { supervisionId } =
        redemptionsByCode.current.get(code) ?? (await redeemInviteCode({ code, thesisTitle }));
      redemptionsByCode.current.set(code, { supervisionId });
      setSelectedId(supervisionId);

      if (shouldCopyChapters && chapterTitles.length > 0) {
        await createChapters({ supervisionId, chapterTitles });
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
}
