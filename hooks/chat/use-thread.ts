import { useSession } from '@/contexts/session-context';
import { useQueuedMessages } from '@/hooks/chat/use-queued-messages';
import { usePagedQuery, type PagedRecords } from '@/hooks/use-paged-query';
import { getThreadQuery } from '@/lib/chat/chat-queries';
import { buildThreadItems, mergeThreadMessages, type ThreadItem } from '@/lib/chat/thread-items';

interface Thread extends PagedRecords<ThreadItem> {
  /** The id of the newest unread message that the current user has received. */
  newestUnreadId: string | undefined;
}

/** The rows of a thread, oldest first. */
export function useThread(supervisionId: string): Thread {
  const { uid } = useSession();
  const { state, pagination } = usePagedQuery(getThreadQuery(supervisionId));
  const queuedMessages = useQueuedMessages().filter(
    (message) => message.supervisionId === supervisionId,
  );

  const messages = state.data ?? [];
  const newestUnreadId = messages.find(
    ({ senderId, readAt }) => senderId !== uid && readAt === null,
  )?.id;

  // Queued messages show even if the phone has no copy of the thread.
  if (state.status !== 'ready' && queuedMessages.length === 0) {
    return { state, pagination, newestUnreadId };
  }

  const isStartLoaded = pagination.lastPageStatus === 'ready' && !pagination.hasNextPage;
  const items = buildThreadItems(mergeThreadMessages(messages, queuedMessages), isStartLoaded);

  return { state: { status: 'ready', data: items }, pagination, newestUnreadId };
}
