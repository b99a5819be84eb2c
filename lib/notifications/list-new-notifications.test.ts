import { listNewNotifications } from '@/lib/notifications/list-new-notifications';
import { LATEST_NOTIFICATIONS_QUERY } from '@/lib/notifications/notification-queries';

function buildNotification(createdAt, fields) {
  return { id: `id-${createdAt}`, createdAt, read: false, ...fields };
}

it('returns the additions oldest first, including one that was committed late', () => {
  const [newest, known, late] = [30, 20, 10].map((createdAt) => buildNotification(createdAt));

  expect(listNewNotifications([known], [newest, known, late])).toEqual([late, newest]);
});

it("returns a thread's notification again when its createdAt changes", () => {
  const previous = buildNotification(10, { id: 'thread' });
  const current = buildNotification(20, { id: 'thread' });

  expect(listNewNotifications([previous], [current])).toEqual([current]);
});

it('omits an addition that is already read', () => {
  expect(listNewNotifications([], [buildNotification(10, { read: true })])).toEqual([]);
});

it('omits an older notification that a deletion moves into the result', () => {
  const notifications = Array.from({ length: LATEST_NOTIFICATIONS_QUERY.limit + 1 }, (_, index) =>
    buildNotification(100 - index),
  );

  expect(listNewNotifications(notifications.slice(0, -1), notifications.slice(1))).toEqual([]);
});
