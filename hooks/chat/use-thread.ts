import { useMarkMessagesRead } from '@/hooks/chat/use-mark-messages-read';
import { useQueuedMessages } from '@/hooks/chat/use-queued-messages';
import { usePagedQuery, type PagedRecords } from '@/hooks/use-paged-query';
import { getThreadQuery } from '@/lib/chat/chat-queries';
import { buildThreadItems, mergeThreadMessages, type ThreadItem } from '@/lib/chat/thread-items';

/** The rows of a displayed thread, oldest first. It marks the received messages as read. */
export function useThread(supervisionId: string): PagedRecords<ThreadItem> {
  const { state, pagination } = usePagedQuery(getThreadQuery(supervisionId));
  const queuedMessages = useQueuedMessages().filter(
    (message) => message.supervisionId === supervisionId,
  );

  const messages = state.data ?? [];
  useMarkMessagesRead(supervisionId, messages);

  // Queued messages show even if the phone has no copy of the thread.
  if (state.status !== 'ready' && queuedMessages.length === 0) {
    return { state, pagination };
  }

  const isStartLoaded = pagination.lastPageStatus === 'ready' && !pagination.hasNextPage;
  const items = buildThreadItems(mergeThreadMessages(messages, queuedMessages), isStartLoaded);

  return { state: { status: 'ready', data: items }, pagination };
}
