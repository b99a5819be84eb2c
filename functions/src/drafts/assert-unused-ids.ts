import { CommandError } from '@/domain/commands/command-error';
import { getCollection } from '@/functions/src/database/collections';
import type { RecordTransaction } from '@/functions/src/database/record-transaction';

/** The app chooses the `ids` of drafts and notes, so one could name any supervision's record. */
export async function assertUnusedIds(
  transaction: RecordTransaction,
  collectionName: 'drafts' | 'notes',
  ids: string[],
): Promise<void> {
  const collection = getCollection(collectionName);
  const records = await Promise.all(ids.map((id) => transaction.getRecord(collection, id)));

  const existingRecord = records.find((record) => record !== null);
  if (existingRecord) {
    throw new CommandError('already_exists', `${collectionName}/${existingRecord.id} exists`);
  }
}
