import { runCommandAs } from '@/dev/backend/test-user';
import { createFakePushSender } from '@/dev/fakePush';
import { MINUTE_MS } from '@/domain/time';
import { createNotification } from '@/functions/src/notifications/create-notification';
import { sendNotificationPush } from '@/functions/src/push/send-notification-push';
import { listRecords } from '@/tests/support/records';
import { runSupervisionWrite } from '@/tests/support/supervision-write';
import { waitUntil } from '@/tests/support/wait-until';

/** Waits for a notification of `user` that matches `filter`, and returns the newest one. */
export function findNotification(user, filter) {
  return waitUntil(async () => {
    const notifications = await listRecords('notifications', { userId: user.uid, ...filter });
    return notifications.sort((a, b) => b.createdAt - a.createdAt)[0];
  });
}

/** Returns the push that the server sends to `user` for `notification`. */
export async function capturePush(user, notification) {
  const recordPush = jest.fn();

  await runCommandAs(user, 'registerPushId', { pushId: `push-${user.uid}` });
  await sendNotificationPush(createFakePushSender(recordPush), notification);

  return recordPush.mock.lastCall[0];
}

/** Gives the student notifications that read `Chapter N completed`; N=1 is the newest. */
export function createStudentNotifications({ student, supervisionId }, notificationCount) {
  return runSupervisionWrite(supervisionId, (context, supervision) => {
    for (let number = 1; number <= notificationCount; number++) {
      createNotification({ ...context, now: context.now - number * MINUTE_MS }, supervision, {
        userId: student.uid,
        type: 'status_change',
        refType: 'supervision',
        refId: supervisionId,
        translationKey: 'chapterCompleted',
        translationParams: { chapterTitle: `Chapter ${number}` },
      });
    }
  });
}

export async function countUnreadNotifications(user) {
  const notifications = await listRecords('notifications', { userId: user.uid, read: false });
  return notifications.length;
}
