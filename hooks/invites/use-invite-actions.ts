import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import type { InviteCode } from '@/domain/invites/invite-code';
import { useAction, type Action } from '@/hooks/use-action';
import { useCommand } from '@/hooks/use-command';
import { useConfirmation } from '@/hooks/use-confirmation';
import { signalSuccess } from '@/lib/feedback';

interface InviteActions {
  copyInvite: Action;
  shareInvite: Action;
  revokeInvite: Action;
}

export function useInviteActions({ code, expiresAt }: InviteCode): InviteActions {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const revokeInviteCode = useCommand('revokeInviteCode');

  const copyInvite = useAction(async () => {
    await setStringAsync(code);
    signalSuccess(t('invites.copied'));
  });

  const shareInvite = useAction(() =>
    Share.share({ message: t('invites.shareMessage', { code, expiresAt }) }),
  );

  const revokeInvite = useAction(
    async () => {
      const isConfirmed = await requestConfirmation({
        title: t('invites.revokeTitle', { code }),
        message: t('invites.revokeMessage'),
        confirmLabel: t('invites.revoke'),
        isDestructive: true,
      });

      if (isConfirmed) {
        await revokeInviteCode({ code });
        signalSuccess();
      }
    },
    { reasonMessages: { invalid_state: t('invites.alreadyUsed') } },
  );

  return { copyInvite, shareInvite, revokeInvite };
}
