import { signInWithEmailAndPassword } from 'firebase/auth';

import { useServices } from '@/contexts/services-context';
import { useAction, type Action } from '@/hooks/use-action';
import type { Credentials } from '@/lib/accounts/credential-schemas';
import { assertOnline } from '@/lib/connectivity';

export function useSignIn(): Action<Credentials> {
  const { firebase } = useServices();

  return useAction(
    async ({ email, password }: Credentials) => {
      assertOnline();
      await signInWithEmailAndPassword(firebase.auth, email, password);
    },
    { errorDisplay: 'inline' },
  );
}
