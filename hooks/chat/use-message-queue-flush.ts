import { useEffect } from 'react';

import { useServices } from '@/contexts/services-context';
import { useSession } from '@/contexts/session-context';
import { useQueuedMessages } from '@/hooks/chat/use-queued-messages';
import { useIsOnline } from '@/hooks/use-is-online';
import { useLiveQueries } from '@/hooks/use-live-query';
import { getThreadQuery } from '@/lib/chat/chat-queries';
import { startQueueFlush } from '@/lib/chat/queue-flush';
import { listReplacedIds } from '@/lib/chat/queued-message';
import { sendMessage } from '@/lib/chat/send-message';

/** Sends the queued messages whenever the phone is online. Call it once per session. */
export function useMessageQueueFlush(): void {
  const { firebase, crashReporter } = useServices();
  const { messageQueue } = useSession();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isOnline) {
      return startQueueFlush(messageQueue, (message) =>
        sendMessage(firebase.firestore, message, crashReporter),
      );
    }
  }, [crashReporter, firebase, isOnline, messageQueue]);

  // A closed thread is observed too, so that its cached page holds each message that was sent.
  const queuedMessages = useQueuedMessages();
  const supervisionIds = new Set(queuedMessages.map(({ supervisionId }) => supervisionId));
  const pageStates = useLiveQueries([...supervisionIds].map(getThreadQuery));

  useEffect(() => {
    messageQueue.deleteMessages(
      pageStates.flatMap(({ data: page = [] }) => listReplacedIds(queuedMessages, page)),
    );
  }, [messageQueue, pageStates, queuedMessages]);
}
