import type { ReactNode } from 'react';

import { useMarkMessagesRead } from '@/hooks/chat/use-mark-messages-read';

/** A component of its own, so that a request or a change of focus does not render the list. */
export function ReadReceiptSender({
  supervisionId,
  newestUnreadId,
}: {
  supervisionId: string;
  newestUnreadId: string | undefined;
}): ReactNode {
  useMarkMessagesRead(supervisionId, newestUnreadId);
  return null;
}
