import type { Supervision } from '@/domain/supervisions/supervision';

/** Returns the one with `selectedId`, else the first active one, else the latest one. */
export function selectSupervision(
  supervisions: Supervision[],
  selectedId: string | null,
): Supervision | null {
  const oldestFirst = [...supervisions].sort((a, b) => a.createdAt - b.createdAt);

  return (
    oldestFirst.find(({ id }) => id === selectedId) ??
    oldestFirst.find(({ status }) => status === 'active') ??
    oldestFirst.at(-1) ??
    null
  );
}
