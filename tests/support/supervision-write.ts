import { runRecordTransaction } from '@/functions/src/database/record-transaction';
import { getRecord } from '@/tests/support/records';

/** Runs one of the server's writers in a transaction, with the student as the actor. */
export async function runSupervisionWrite(supervisionId, writeRecords) {
  const supervision = await getRecord('supervisions', supervisionId);

  await runRecordTransaction(async (transaction) =>
    writeRecords({ transaction, actorId: supervision.studentId, now: Date.now() }, supervision),
  );
}
