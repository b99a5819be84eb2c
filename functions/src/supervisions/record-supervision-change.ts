import type { EventContent } from '@/domain/history/event-content';
import { getCounterpartId, type Supervision } from '@/domain/supervisions/supervision';
import type { CommandContext } from '@/functions/src/commands/command-context';
import { createActivityEvent } from '@/functions/src/history/create-activity-event';
import { createNotification } from '@/functions/src/notifications/create-notification';

/** Creates the ActivityEvent of a change and the Notification for the caller's counterpart. */
export function recordSupervisionChange(
  context: CommandContext,
  supervision: Supervision,
  translationKey: EventContent['translationKey'],
  translationParams: EventContent['translationParams'] = {},
): void {
  const content: EventContent = {
    refType: 'supervision',
    refId: supervision.id,
    translationKey,
    translationParams,
  };

  createActivityEvent(context, supervision, { ...content, type: 'status' });
  createNotification(context, supervision, {
    ...content,
    type: 'status_change',
    userId: getCounterpartId(supervision, context.actorId),
  });
}
