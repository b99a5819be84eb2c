import * as logger from 'firebase-functions/logger';

import { getTypedCollection } from '@/functions/src/database/collections';
import { processDueRecords } from '@/functions/src/jobs/process-due-records';
import { listRecords } from '@/tests/support/records';

jest.mock('firebase-functions/logger', () => ({ error: jest.fn() }));

const FAILING_ID = 'record-0';
const error = new Error(`id=${FAILING_ID} cannot be processed`);

async function processRecordsWithOneFailure() {
  const collection = getTypedCollection('dueRecords');
  const ids = Array.from({ length: 12 }, (_, index) => `record-${index}`);
  await Promise.all(ids.map((id) => collection.doc(id).set({ id })));

  await processDueRecords(
    collection,
    async ({ transaction }, id) => {
      transaction.deleteRecord(collection, id);
      if (id === FAILING_ID) {
        throw error;
      }
    },
    0,
  );
}

beforeEach(() => logger.error.mockClear());

it('rolls back only the record that fails', async () => {
  await processRecordsWithOneFailure();

  expect(await listRecords('dueRecords')).toEqual([{ id: FAILING_ID }]);
});

it('logs the path of the record that fails', async () => {
  await processRecordsWithOneFailure();

  expect(logger.error).toHaveBeenCalledWith(expect.stringContaining('dueRecords/record-0'), error);
});
