import { SECOND_MS } from '@/domain/time';
import type { MessageQueue } from '@/lib/chat/message-queue';
import type { NewMessage, QueueStatus } from '@/lib/chat/queued-message';

const MIN_RETRY_DELAY_MS = SECOND_MS / 2;
const MAX_RETRY_DELAY_MS = 8 * SECOND_MS;

/**
 * Sends the queued messages one at a time, oldest first, until the returned function is called.
 * A request in flight at that moment is ignored, so the next flush does not wait for its timeout.
 */
export function startQueueFlush(
  queue: MessageQueue,
  sendMessage: (message: NewMessage) => Promise<QueueStatus>,
): () => void {
  let isSending = false;
  let isStopped = false;
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function sendNextMessage(): Promise<void> {
    const message = queue.getMessages().find(({ status }) => status === 'queued');
    if (!message || isSending) {
      return;
    }

    clearTimeout(retryTimer);
    isSending = true;
    const status = await sendMessage(message);
    isSending = false;

    if (isStopped) {
      return;
    }

    if (status === 'queued') {
      retryTimer = setTimeout(sendNextMessage, retryDelayMs);
      retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
    } else {
      retryDelayMs = MIN_RETRY_DELAY_MS;
      queue.setMessageStatus(message, status);
    }
  }

  const removeListener = queue.addListener(sendNextMessage);
  void sendNextMessage();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    removeListener();
  };
}
