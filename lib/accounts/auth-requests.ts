import { FirebaseError } from 'firebase/app';
import {
  EmailAuthProvider,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  type Auth,
} from 'firebase/auth';

import type { Credentials } from '@/lib/accounts/credential-schemas';
import { assertOnline } from '@/lib/connectivity';
import type { Locale } from '@/locales/locale';

function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof FirebaseError && codes.includes(error.code);
}

export function isWrongPasswordError(error: unknown): boolean {
  return hasErrorCode(error, 'auth/invalid-credential', 'auth/wrong-password');
}

/** Also succeeds for an `email` with no account, so that it reveals no registered address. */
export async function requestPasswordReset(
  auth: Auth,
  email: string,
  locale: Locale,
): Promise<void> {
  assertOnline();
  auth.languageCode = locale;

  try {
    await sendPasswordResetEmail(auth, email);
  } catch (error) {
    if (!hasErrorCode(error, 'auth/user-not-found')) {
      throw error;
    }
  }
}

export async function reauthenticateUser(
  auth: Auth,
  { email, password }: Credentials,
): Promise<void> {
  assertOnline();

  // The app opens on the stored account before Auth has restored it.
  await auth.authStateReady();
  if (!auth.currentUser) {
    throw new Error('auth.currentUser=null, expected a signed-in user');
  }

  const credential = EmailAuthProvider.credential(email, password);
  await reauthenticateWithCredential(auth.currentUser, credential);
}
