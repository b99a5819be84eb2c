import type { Supervision } from '@/domain/supervisions/supervision';
import type { CommandContext } from '@/functions/src/commands/command-context';
import { getCollection } from '@/functions/src/database/collections';

export function listOwnSupervisions({
  transaction,
  actorId,
}: CommandContext): Promise<Supervision[]> {
  return transaction.listRecords(
    getCollection('supervisions').where('memberIds', 'array-contains', actorId),
  );
}
