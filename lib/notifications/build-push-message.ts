import type { TFunction } from 'i18next';

import type { Notification } from '@/domain/notifications/notification';
import type { PushMessage } from '@/domain/notifications/push';
import { translateEvent } from '@/locales/translate-event';

/** Returns the message that the server pushes for `notification`. */
export function buildPushMessage(t: TFunction, notification: Notification): PushMessage {
  return {
    title: notification.counterpartName,
    body: translateEvent(t, notification),
    data: { ...notification, notificationId: notification.id },
  };
}
