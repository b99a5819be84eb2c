import { use } from 'react';

import { SessionContext } from '@/contexts/session-context';
import type { User } from '@/domain/accounts/user';
import { useLiveQuery } from '@/hooks/use-live-query';
import { getProfileQuery } from '@/lib/accounts/account-queries';
import { mapQueryState, type QueryState } from '@/lib/cache/live-query';

/** The data is null if the account has no profile. Signed out, the state stays `loading`. */
export function useProfile(): QueryState<User | null> {
  const session = use(SessionContext);
  const state = useLiveQuery(session && getProfileQuery(session.uid));

  return mapQueryState(state, ([user]) => user ?? null);
}
