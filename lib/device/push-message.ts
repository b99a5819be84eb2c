import type { Notification } from 'expo-notifications';
import { z } from 'zod';

import type { RefType } from '@/domain/history/event-content';
import type { NotificationType } from '@/domain/notifications/notification';
import type { PushMessage } from '@/domain/notifications/push';
import { recordIdSchema } from '@/domain/schemas';

const NOTIFICATION_TYPES: { [Type in NotificationType]: Type } = {
  meeting_reminder: 'meeting_reminder',
  deadline: 'deadline',
  meeting_update: 'meeting_update',
  new_note: 'new_note',
  status_change: 'status_change',
  new_message: 'new_message',
  new_draft: 'new_draft',
};

const REF_TYPES: { [Type in RefType]: Type } = {
  supervision: 'supervision',
  chapter: 'chapter',
  draft: 'draft',
  meeting: 'meeting',
  thread: 'thread',
  log: 'log',
};

const pushDataSchema = z.object({
  notificationId: z.string().min(1),
  userId: z.string().min(1),
  type: z.enum(NOTIFICATION_TYPES),
  supervisionId: recordIdSchema,
  refType: z.enum(REF_TYPES),
  refId: recordIdSchema,
});

/** Returns null if the notification's `data` is not that of a PushMessage. */
export function parsePushMessage(notification: Notification): PushMessage | null {
  const { title, body, data } = notification.request.content;
  const result = pushDataSchema.safeParse(data);

  // Android passes no title or body with a tap on a notification that the system displayed.
  return result.success ? { title: title ?? '', body: body ?? '', data: result.data } : null;
}
