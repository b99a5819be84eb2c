import { useIsMutating, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/services-context';
import { useSession } from '@/contexts/session-context';
import type { User } from '@/domain/accounts/user';
import { useAction, type Action } from '@/hooks/use-action';
import { useCommand } from '@/hooks/use-command';
import { getProfileQuery } from '@/lib/accounts/account-queries';
import { isWrongPasswordError, reauthenticateUser } from '@/lib/accounts/auth-requests';
import type { QueryState } from '@/lib/cache/live-query';
import { showToast, signalSuccess } from '@/lib/feedback';

const MUTATION_KEY = ['deleteAccount'];

/** The profile is deleted, which closes the app's screens, before the command returns. */
export function useIsDeletingAccount(): boolean {
  return useIsMutating({ mutationKey: MUTATION_KEY }) > 0;
}

/** The action's input is the account's password. */
export function useDeleteAccount(): Action<string> {
  const { t } = useTranslation();
  const { firebase } = useServices();
  const queryClient = useQueryClient();
  const session = useSession();
  const deleteAccount = useCommand('deleteAccount');

  function isProfileDeleted(): boolean {
    const queryKey = session.liveQueries.getQueryKey(getProfileQuery(session.uid));
    return queryClient.getQueryData<QueryState<User[]>>(queryKey)?.data?.length === 0;
  }

  async function handleCommandFailure(error: unknown): Promise<never> {
    // The form that would show the error has closed with the profile.
    if (isProfileDeleted()) {
      await session.signOut();
      showToast({ variant: 'danger', message: t('settings.deletion.unconfirmed') });
    }

    throw error;
  }

  const action = useAction(
    async (password: string) => {
      await reauthenticateUser(firebase.auth, { email: session.email, password });
      await deleteAccount({}).catch(handleCommandFailure);

      await session.signOut();
      signalSuccess(t('settings.deletion.completed'));
    },
    {
      errorDisplay: 'inline',
      mutationKey: MUTATION_KEY,
      reasonMessages: { forbidden: t('errors.unauthenticated') },
    },
  );

  return isWrongPasswordError(action.error)
    ? { ...action, errorMessage: t('settings.deletion.wrongPassword') }
    : action;
}
