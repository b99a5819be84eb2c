import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { use } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/services-context';
import { CurrentUserContext, useSession } from '@/contexts/session-context';
import { SECOND_MS } from '@/domain/time';
import { useAction, type Action } from '@/hooks/use-action';
import { useCommand } from '@/hooks/use-command';
import { useConfirmation } from '@/hooks/use-confirmation';
import { getPushIdSyncQuery } from '@/lib/accounts/device-sync';
import { getUnsentKey } from '@/lib/storage/storage-keys';
import { listKeys } from '@/lib/storage/versioned-storage';
import { waitWithTimeout } from '@/lib/wait-with-timeout';

const UNREGISTER_TIMEOUT_MS = 3 * SECOND_MS;

export function useSignOut(): Action {
  const { t } = useTranslation();
  const services = useServices();
  const queryClient = useQueryClient();
  const session = useSession();
  const hasProfile = use(CurrentUserContext) !== null;
  const requestConfirmation = useConfirmation();
  const unregisterPushId = useCommand('unregisterPushId');

  async function confirmSignOut(): Promise<boolean> {
    const unsentKeys = await listKeys(getUnsentKey(session.uid));
    const hasUnsentWork = unsentKeys.length > 0;

    return requestConfirmation({
      title: t('auth.signOutTitle'),
      message: hasUnsentWork ? t('auth.signOutUnsentMessage') : t('auth.signOutMessage'),
      confirmLabel: hasUnsentWork ? t('auth.discardAndSignOut') : t('auth.signOut'),
      isDestructive: true,
    });
  }

  async function removePushIdFromProfile(): Promise<void> {
    const pushId = await queryClient.ensureQueryData(getPushIdSyncQuery(services, session.uid));

    if (pushId) {
      await unregisterPushId({ pushId });
    }
  }

  return useAction(async () => {
    if (!(await confirmSignOut())) {
      return;
    }

    // A failure must not block the sign-out, which also invalidates the pushId on the phone.
    if (hasProfile && onlineManager.isOnline()) {
      await waitWithTimeout(removePushIdFromProfile(), UNREGISTER_TIMEOUT_MS).catch((error) =>
        services.crashReporter.reportError(error),
      );
    }

    await session.signOut();
  });
}
