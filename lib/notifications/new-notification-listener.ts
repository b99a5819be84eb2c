import { focusManager } from '@tanstack/react-query';

import type { Notification } from '@/domain/notifications/notification';
import { addQueryListener } from '@/lib/cache/query-listener';
import { listNewNotifications } from '@/lib/notifications/list-new-notifications';
import { LATEST_NOTIFICATIONS_QUERY } from '@/lib/notifications/notification-queries';
import type { Services } from '@/lib/services';

/**
 * Reports each notification that the server writes while the app is in the foreground. The first
 * result after a launch or a return is the backlog, and is not reported. Returns the unsubscribe
 * function.
 */
export function addNewNotificationListener(
  { firebase, crashReporter }: Services,
  uid: string,
  onNotification: (notification: Notification) => void,
): () => void {
  function observeQueryIfFocused(): (() => void) | null {
    if (!focusManager.isFocused()) {
      return null;
    }

    let previous: Notification[] | null = null;
    return addQueryListener(firebase.firestore, uid, LATEST_NOTIFICATIONS_QUERY, {
      onRecords(current: Notification[]) {
        listNewNotifications(previous ?? current, current).forEach(onNotification);
        previous = current;
      },
      onUnreachable: () => {},
      onError: (error) => crashReporter.reportError(error),
    });
  }

  let removeQueryListener = observeQueryIfFocused();
  const removeFocusListener = focusManager.subscribe(() => {
    removeQueryListener?.();
    removeQueryListener = observeQueryIfFocused();
  });

  return () => {
    removeFocusListener();
    removeQueryListener?.();
  };
}
