import { createUserWithEmailAndPassword } from 'firebase/auth';
import { use, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/services-context';
import { SessionContext } from '@/contexts/session-context';
import { useAction, type Action } from '@/hooks/use-action';
import { useCommand } from '@/hooks/use-command';
import { useLocale } from '@/hooks/use-locale';
import type { ProfileFormValues, Registration } from '@/lib/accounts/credential-schemas';
import { getDeviceTimeZone } from '@/lib/accounts/device-sync';
import { assertOnline } from '@/lib/connectivity';

function useCreateProfile(): (profile: ProfileFormValues) => Promise<unknown> {
  const locale = useLocale();
  const createProfile = useCommand('createProfile');

  return (profile) => createProfile({ ...profile, locale, timeZone: getDeviceTimeZone() });
}

/** Creates the account, unless an earlier attempt has, and then its profile. */
export function useRegistration(): Action<Registration> & { hasStarted: boolean } {
  const { firebase } = useServices();
  const hasAccount = use(SessionContext) !== null;
  const createProfile = useCreateProfile();
  const [hasStarted, setHasStarted] = useState(false);

  const action = useAction(
    async ({ email, password, ...profile }: Registration) => {
      setHasStarted(true);

      if (!hasAccount) {
        assertOnline();
        await createUserWithEmailAndPassword(firebase.auth, email, password);
      }

      await createProfile(profile);
    },
    { errorDisplay: 'inline' },
  );

  // The profile's snapshot, which opens the app, can arrive after the command's response.
  const isAwaitingProfile = hasAccount && action.error === null;
  return { ...action, hasStarted, isPending: action.isPending || isAwaitingProfile };
}

export function useFinishRegistration(): Action<ProfileFormValues> {
  const { t } = useTranslation();

  return useAction(useCreateProfile(), {
    errorDisplay: 'inline',
    reasonMessages: { forbidden: t('auth.accountNoLongerExists') },
  });
}
