import type { Supervision } from '@/domain/supervisions/supervision';

/** Active threads first, each group by its latest message. An ended, empty thread is left out. */
export function listThreads(supervisions: Supervision[]): Supervision[] {
  return supervisions
    .filter(({ status, lastMessage }) => status === 'active' || lastMessage !== null)
    .sort(
      (a, b) =>
        Number(b.status === 'active') - Number(a.status === 'active') ||
        (b.lastMessage?.sentAt ?? 0) - (a.lastMessage?.sentAt ?? 0) ||
        a.studentName.localeCompare(b.studentName),
    );
}
