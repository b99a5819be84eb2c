import type { EventContent } from '@/domain/history/event-content';
import type { Meeting } from '@/domain/meetings/meeting';
import { getCounterpartId, type Supervision } from '@/domain/supervisions/supervision';
import type { WriteContext } from '@/functions/src/database/record-transaction';
import { createActivityEvent } from '@/functions/src/history/create-activity-event';
import { createNotification } from '@/functions/src/notifications/create-notification';
import type { EventKey } from '@/locales/keys';

export function getMeetingEventContent(
  { id, startAt }: Pick<Meeting, 'id' | 'startAt'>,
  translationKey: EventKey,
  extraParams: EventContent['translationParams'] = {},
): EventContent {
  return {
    refType: 'meeting',
    refId: id,
    translationKey,
    translationParams: { startAt, ...extraParams },
  };
}

/** Writes the ActivityEvent of a member's action, and a Notification for the other member. */
export function publishMeetingEvent(
  context: WriteContext,
  supervision: Supervision,
  content: EventContent,
  quotedText?: string,
): void {
  createActivityEvent(context, supervision, { ...content, type: 'meeting', quotedText });
  createNotification(context, supervision, {
    ...content,
    type: 'meeting_update',
    userId: getCounterpartId(supervision, context.actorId),
  });
}
