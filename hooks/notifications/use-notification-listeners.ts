import { useCallback, useEffect } from 'react';

import { useServices } from '@/contexts/services-context';
import { useCurrentUser } from '@/contexts/session-context';
import type { PushMessage } from '@/domain/notifications/push';
import { useMarkNotificationRead } from '@/hooks/notifications/use-notification-read-state';
import { useNotificationToasts } from '@/hooks/notifications/use-notification-toasts';
import { useOpenNotification } from '@/hooks/notifications/use-open-notification';
import { listPendingReadIds } from '@/lib/notifications/mark-notifications-read';

/** Announces new notifications and opens tapped pushes. Called once while signed in. */
export function useNotificationListeners(): void {
  const { pushService, crashReporter } = useServices();
  const uid = useCurrentUser().id;
  const openNotification = useOpenNotification();
  const markNotificationRead = useMarkNotificationRead();

  const openPushMessage = useCallback(
    ({ data }: PushMessage) => {
      if (data.userId === uid) {
        openNotification(data.notificationId, data);
      }
    },
    [uid, openNotification],
  );

  useNotificationToasts(openPushMessage);
  useEffect(() => pushService.onOpen(openPushMessage), [pushService, openPushMessage]);

  // Firestore's pending writes do not survive a restart.
  useEffect(() => {
    listPendingReadIds(uid)
      .then((ids) => ids.forEach((id) => markNotificationRead(id)))
      .catch((error) => crashReporter.reportError(error));
  }, [crashReporter, markNotificationRead, uid]);
}
