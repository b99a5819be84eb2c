import type { Message } from '@/domain/messages/message';
import type { Supervision } from '@/domain/supervisions/supervision';

/** Counts by supervision id. An ended supervision keeps its unread messages but has no count. */
export function countUnreadMessages(
  supervisions: Supervision[],
  unreadMessages: Message[],
): Map<string, number> {
  const activeIds = new Set(
    supervisions.filter(({ status }) => status === 'active').map(({ id }) => id),
  );

  const counts = new Map<string, number>();
  for (const { supervisionId } of unreadMessages) {
    if (activeIds.has(supervisionId)) {
      counts.set(supervisionId, (counts.get(supervisionId) ?? 0) + 1);
    }
  }

  return counts;
}
