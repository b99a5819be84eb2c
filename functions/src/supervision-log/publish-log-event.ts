import type { EventContent } from '@/domain/history/event-content';
import type { Supervision } from '@/domain/supervisions/supervision';
import type { WriteContext } from '@/functions/src/database/record-transaction';
import { publishMeetingEvent } from '@/functions/src/meetings/meeting-events';

/** History lists the log's events under the meeting type; they open the log. */
export function publishLogEvent(
  context: WriteContext,
  supervision: Supervision,
  translationKey: EventContent['translationKey'],
  translationParams: EventContent['translationParams'],
): void {
  publishMeetingEvent(context, supervision, {
    refType: 'log',
    refId: supervision.id,
    translationKey,
    translationParams,
  });
}
