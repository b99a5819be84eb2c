import { useSyncExternalStore } from 'react';

import { useSession } from '@/contexts/session-context';
import type { QueuedMessage } from '@/lib/chat/queued-message';

/** The outgoing messages of every thread, oldest first. */
export function useQueuedMessages(): QueuedMessage[] {
  const { messageQueue } = useSession();
  return useSyncExternalStore(messageQueue.addListener, messageQueue.getMessages);
}
