import { useMutation, useMutationState } from '@tanstack/react-query';

import { useServices } from '@/contexts/services-context';
import { useSession } from '@/contexts/session-context';
import type { Notification } from '@/domain/notifications/notification';
import { MINUTE_MS } from '@/domain/time';
import { useAction, type Action } from '@/hooks/use-action';
import { useLiveQuery } from '@/hooks/use-live-query';
import { assertOnline } from '@/lib/connectivity';
import {
  markAllNotificationsRead,
  markNotificationRead,
} from '@/lib/notifications/mark-notifications-read';
import { UNREAD_NOTIFICATIONS_QUERY } from '@/lib/notifications/notification-queries';

const MARK_READ_MUTATION_KEY = ['markNotificationRead'];

/** Not an `Action`: offline, several of these writes are pending at once. */
export function useMarkNotificationRead(): (notificationId: string) => void {
  const { firebase, crashReporter } = useServices();
  const { uid } = useSession();

  const { mutate } = useMutation({
    mutationKey: MARK_READ_MUTATION_KEY,
    mutationFn: (notificationId: string) =>
      markNotificationRead(firebase.firestore, uid, notificationId),
    onError: (error) => crashReporter.reportError(error),
    // React Query polls an unobserved pending mutation at this interval, and the default is 0.
    gcTime: MINUTE_MS,
  });

  return mutate;
}

export function useMarkAllNotificationsRead(): Action {
  const { firebase } = useServices();
  const { uid } = useSession();

  return useAction(async () => {
    assertOnline();
    await markAllNotificationsRead(firebase.firestore, uid);
  });
}

/** Returns a predicate for which a notification is read as soon as its write is pending. */
export function useIsNotificationUnread(): (notification: Notification) => boolean {
  const pendingIds = useMutationState({
    filters: { mutationKey: MARK_READ_MUTATION_KEY, status: 'pending' },
    select: (mutation) => mutation.state.variables,
  });

  return ({ id, read }) => !read && !pendingIds.includes(id);
}

export function useUnreadNotificationCount(): number {
  const isUnread = useIsNotificationUnread();
  const { data: notifications = [] } = useLiveQuery(UNREAD_NOTIFICATIONS_QUERY);

  return notifications.filter(isUnread).length;
}
