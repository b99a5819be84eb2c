import { useCallback, useEffect } from 'react';

import { useServices } from '@/contexts/services-context';
import { useCurrentUser } from '@/contexts/session-context';
import type { PushMessage } from '@/domain/notifications/push';
import { useMarkNotificationRead } from '@/hooks/notifications/use-notification-read-state';
import { useNotificationToasts } from '@/hooks/notifications/use-notification-toasts';
import { openRecord } from '@/lib/notifications/record-route';

/** Announces new notifications and opens tapped pushes. Called once while signed in. */
export function useNotificationListeners(): void {
  const { pushService } = useServices();
  const uid = useCurrentUser().id;
  const markNotificationRead = useMarkNotificationRead();

  const openMessage = useCallback(
    ({ data }: PushMessage) => {
      if (data.userId === uid) {
        markNotificationRead(data.notificationId);
        openRecord(data);
      }
    },
    [uid, markNotificationRead],
  );

  useNotificationToasts(openMessage);
  useEffect(() => pushService.onOpen(openMessage), [pushService, openMessage]);
}
