import { signInWithEmailAndPassword } from 'firebase/auth';
import { use } from 'react';

import { useServices } from '@/contexts/services-context';
import { SessionContext } from '@/contexts/session-context';
import { useAction, type Action } from '@/hooks/use-action';
import type { Credentials } from '@/lib/accounts/credential-schemas';
import { assertOnline } from '@/lib/connectivity';

/** Stays pending while the profile loads, which is until the app opens. */
export function useSignIn(): Action<Credentials> {
  const { firebase } = useServices();
  const isSignedIn = use(SessionContext) !== null;

  const action = useAction(
    async ({ email, password }: Credentials) => {
      assertOnline();
      await signInWithEmailAndPassword(firebase.auth, email, password);
    },
    { errorDisplay: 'inline' },
  );

  return { ...action, isPending: action.isPending || isSignedIn };
}
