import type { Notification } from '@/domain/notifications/notification';
import type { PushSender } from '@/domain/notifications/push';
import { sendNotificationPush } from '@/functions/src/push/send-notification-push';

/** Sends a push when a notification is created, or replaced by one with a later `createdAt`. */
export async function handleNotificationWrite(
  pushSender: PushSender,
  before: Notification | null,
  after: Notification | null,
): Promise<void> {
  if (!after || after.read) {
    return;
  }

  if (!before || after.createdAt > before.createdAt) {
    await sendNotificationPush(pushSender, after);
  }
}
