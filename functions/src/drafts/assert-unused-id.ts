import { CommandError } from '@/domain/commands/command-error';
import { getCollection } from '@/functions/src/database/collections';
import type { RecordTransaction } from '@/functions/src/database/record-transaction';

/** The app chooses the `id` of a draft or a note, so it could name any supervision's record. */
export async function assertUnusedId(
  transaction: RecordTransaction,
  collectionName: 'drafts' | 'notes',
  id: string,
): Promise<void> {
  if (await transaction.getRecord(getCollection(collectionName), id)) {
    throw new CommandError('already_exists', `${collectionName}/${id} already exists`);
  }
}
