import type { Supervision } from '@/domain/supervisions/supervision';

interface SupervisionPartition {
  activeSupervisions: Supervision[];
  endedSupervisions: Supervision[];
}

/** Each list is newest first. */
export function partitionSupervisions(supervisions: Supervision[]): SupervisionPartition {
  const newestFirst = [...supervisions].sort((a, b) => b.createdAt - a.createdAt);

  return {
    activeSupervisions: newestFirst.filter(({ status }) => status === 'active'),
    endedSupervisions: newestFirst.filter(({ status }) => status !== 'active'),
  };
}
