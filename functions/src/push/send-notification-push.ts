import { logger } from 'firebase-functions/logger';

import type { Notification } from '@/domain/notifications/notification';
import type { PushSender } from '@/domain/notifications/push';
import { getCollection } from '@/functions/src/database/collections';
import { renderEvent } from '@/functions/src/history/render-event';

export type PushContent = Omit<Notification, 'title' | 'read' | 'createdAt'>;

/** Logs a failure and resolves: the recipient still has the in-app list. */
export async function sendNotificationPush(
  pushSender: PushSender,
  content: PushContent,
): Promise<void> {
  const { id: notificationId, userId, type, supervisionId, refType, refId } = content;

  try {
    const recipient = (await getCollection('users').doc(userId).get()).data();
    if (!recipient?.pushId) {
      return;
    }

    await pushSender.sendPush(recipient.pushId, {
      title: content.counterpartName,
      body: renderEvent(content, recipient.locale, recipient.timeZone),
      data: { notificationId, userId, type, supervisionId, refType, refId },
    });
  } catch (error) {
    logger.error(`push failed for notificationId=${notificationId}`, error);
  }
}
