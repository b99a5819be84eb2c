import { CommandError } from '@/domain/commands/command-error';
import { MAX_ACTIVE_SUPERVISION_COUNT } from '@/domain/supervisions/supervision';
import { getCollection } from '@/functions/src/database/collections';
import type { RecordTransaction } from '@/functions/src/database/record-transaction';

/** Throws unless `studentId` can have one more active supervision, with `lecturerId`. */
export async function assertLinkAllowed(
  transaction: RecordTransaction,
  studentId: string,
  lecturerId: string,
): Promise<void> {
  const activeSupervisions = await transaction.listRecords(
    getCollection('supervisions')
      .where('studentId', '==', studentId)
      .where('status', '==', 'active'),
  );

  if (activeSupervisions.some((supervision) => supervision.lecturerId === lecturerId)) {
    throw new CommandError(
      'already_exists',
      `studentId=${studentId} already has an active supervision with lecturerId=${lecturerId}`,
    );
  }

  if (activeSupervisions.length >= MAX_ACTIVE_SUPERVISION_COUNT) {
    throw new CommandError(
      'limit_exceeded',
      `studentId=${studentId} has activeSupervisionCount=${activeSupervisions.length}, the maximum`,
    );
  }
}
