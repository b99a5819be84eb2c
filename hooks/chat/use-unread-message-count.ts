import { useSession } from '@/contexts/session-context';
import { useVisibleThreadId } from '@/hooks/chat/use-visible-thread-id';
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

/** Omits the thread on screen, whose messages are unread only until markMessagesRead returns. */
export function useUnreadMessageCount(): number {
  const unreadCounts = useUnreadCountsByThread();
  const visibleThreadId = useVisibleThreadId();

  return [...unreadCounts]
    .filter(([supervisionId]) => supervisionId !== visibleThreadId)
    .reduce((total, [, count]) => total + count, 0);
}
