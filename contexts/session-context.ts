import { createContext, use } from 'react';

import type { User } from '@/domain/accounts/user';
import type { Session } from '@/lib/session/session-store';

export const SessionContext = createContext<Session | null>(null);

/** Provided to the routes of the `(app)` group. */
export const CurrentUserContext = createContext<User | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) {
    throw new Error('useSession requires a signed-in account');
  }

  return session;
}

export function useCurrentUser(): User {
  const user = use(CurrentUserContext);
  if (!user) {
    throw new Error('useCurrentUser requires an account with a profile');
  }

  return user;
}
