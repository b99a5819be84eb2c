import { randomUUID } from 'node:crypto';

import type { ActivityType } from '@/domain/history/activity-event';
import type { EventContent } from '@/domain/history/event-content';
import type { Supervision } from '@/domain/supervisions/supervision';
import { truncateText } from '@/domain/text';
import { getCollection } from '@/functions/src/database/collections';
import type { WriteContext } from '@/functions/src/database/record-transaction';
import { renderEvent } from '@/functions/src/history/render-event';

const MAX_EXCERPT_LENGTH = 140;

interface NewActivityEvent extends EventContent {
  type: ActivityType;
  quotedText?: string;
  noteId?: string;
}

export function createActivityEvent(
  { transaction, actorId, now }: WriteContext,
  supervision: Supervision,
  { quotedText, noteId, ...event }: NewActivityEvent,
): void {
  transaction.setRecord(getCollection('activityEvents'), {
    ...event,
    id: randomUUID(),
    supervisionId: supervision.id,
    memberIds: supervision.memberIds,
    actorId,
    summary: renderEvent(event, 'en', 'UTC'),
    excerpt: quotedText ? truncateText(quotedText, MAX_EXCERPT_LENGTH) : null,
    noteId: noteId ?? null,
    at: now,
  });
}
