import { useCallback } from 'react';

import { useMarkNotificationRead } from '@/hooks/notifications/use-notification-read-state';
import { openRecord, type RecordReference } from '@/lib/notifications/record-route';

/** Returns a stable function that opens a notification's record and marks it read. */
export function useOpenNotification(): (id: string, reference: RecordReference) => void {
  const markNotificationRead = useMarkNotificationRead();

  return useCallback(
    (id, reference) => {
      // markMessagesRead marks a thread's notification: a delayed write could mark a newer message.
      if (reference.refType !== 'thread') {
        markNotificationRead(id);
      }
      openRecord(reference);
    },
    [markNotificationRead],
  );
}
