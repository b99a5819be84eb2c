import { useSession } from '@/contexts/session-context';
import { useSupervisions } from '@/hooks/supervisions/use-supervisions';
import { useLiveQuery } from '@/hooks/use-live-query';
import { getUnreadMessagesQuery } from '@/lib/chat/chat-queries';
import { countUnreadMessages } from '@/lib/chat/unread-counts';

/** The number of unread messages in each active supervision, by its id. */
export function useUnreadCountsByThread(): Map<string, number> {
  const { uid } = useSession();
  const { data: supervisions = [] } = useSupervisions();
  const { data: unreadMessages = [] } = useLiveQuery(getUnreadMessagesQuery(uid));

  return countUnreadMessages(supervisions, unreadMessages);
}

export function useUnreadMessageCount(): number {
  return [...useUnreadCountsByThread().values()].reduce((total, count) => total + count, 0);
}
