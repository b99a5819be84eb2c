import type { Query } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import pMap from 'p-map';

import { SYSTEM_ACTOR_ID } from '@/domain/history/activity-event';
import {
  runRecordTransaction,
  type WriteContext,
} from '@/functions/src/database/record-transaction';

const MAX_CONCURRENT_TRANSACTIONS = 10;

/**
 * Calls `processRecord` for each match of `query` in its own transaction, and logs a failure
 * without stopping. `processRecord` must check that the record is still due: runs can overlap, and
 * a command can change the record after the query.
 */
export async function processDueRecords<Data>(
  query: Query<Data>,
  processRecord: (context: WriteContext, id: string) => Promise<void>,
  now: number,
): Promise<void> {
  const snapshot = await query.select().get();

  await pMap(
    snapshot.docs,
    async ({ id, ref }) => {
      try {
        await runRecordTransaction((transaction) =>
          processRecord({ transaction, actorId: SYSTEM_ACTOR_ID, now }, id),
        );
      } catch (error) {
        logger.error(`scheduled job failed for path=${ref.path}`, error);
      }
    },
    { concurrency: MAX_CONCURRENT_TRANSACTIONS },
  );
}
