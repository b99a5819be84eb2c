import { randomUUID } from 'node:crypto';

import type { EventContent } from '@/domain/history/event-content';
import type { NotificationType } from '@/domain/notifications/notification';
import {
  getCounterpartId,
  getMemberName,
  type Supervision,
} from '@/domain/supervisions/supervision';
import { getCollection } from '@/functions/src/database/collections';
import type { WriteContext } from '@/functions/src/database/record-transaction';
import { renderEvent } from '@/functions/src/history/render-event';

interface NewNotification extends EventContent {
  /** Replaces the notification that has this id. Defaults to a random id. */
  id?: string;
  userId: string;
  type: NotificationType;
}

export function createNotification(
  { transaction, now }: WriteContext,
  supervision: Supervision,
  { id = randomUUID(), ...notification }: NewNotification,
): void {
  const counterpartId = getCounterpartId(supervision, notification.userId);

  transaction.setRecord(getCollection('notifications'), {
    ...notification,
    id,
    supervisionId: supervision.id,
    counterpartName: getMemberName(supervision, counterpartId),
    title: renderEvent(notification, 'en', 'UTC'),
    read: false,
    createdAt: now,
  });
}
