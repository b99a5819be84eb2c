import type { Notification } from '@/domain/notifications/notification';
import { LATEST_NOTIFICATIONS_QUERY } from '@/lib/notifications/notification-queries';

/**
 * Compares two results of LATEST_NOTIFICATIONS_QUERY and returns the unread additions, oldest
 * first. A thread's notification keeps its id, and is new again with each `createdAt`.
 */
export function listNewNotifications(
  previous: Notification[],
  current: Notification[],
): Notification[] {
  // A deletion moves an older record into a full result.
  const minCreatedAt = previous[LATEST_NOTIFICATIONS_QUERY.limit - 1]?.createdAt ?? 0;

  return current
    .filter(({ read, createdAt }) => !read && createdAt > minCreatedAt)
    .filter(
      ({ id, createdAt }) =>
        !previous.some((record) => record.id === id && record.createdAt === createdAt),
    )
    .reverse();
}
