import { isInvitePending, type InviteCode } from '@/domain/invites/invite-code';
import { useLiveQuery } from '@/hooks/use-live-query';
import { useNow } from '@/hooks/use-now';
import { mapQueryState, type QueryState } from '@/lib/cache/live-query';
import { UNUSED_INVITES_QUERY } from '@/lib/invites/invite-queries';

/** The lecturer's unused, unexpired codes, newest first. */
export function usePendingInvites(): QueryState<InviteCode[]> {
  const now = useNow();

  return mapQueryState(useLiveQuery(UNUSED_INVITES_QUERY), (invites) =>
    invites
      .filter((invite) => isInvitePending(invite, now))
      .sort((a, b) => b.expiresAt - a.expiresAt),
  );
}
