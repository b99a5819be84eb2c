import { getCollection } from '@/functions/src/database/collections';
import { deleteMatchingRecords } from '@/functions/src/database/delete-matching-records';
import {
  runRecordTransaction,
  type RecordTransaction,
} from '@/functions/src/database/record-transaction';
import { removeFile } from '@/functions/src/files/stored-files';

const COLLECTION_NAMES = [
  'chapters',
  'drafts',
  'notes',
  'meetings',
  'messages',
  'activityEvents',
  'logEntries',
  'notifications',
] as const;

async function removeSupervisionFiles(
  transaction: RecordTransaction,
  supervisionId: string,
): Promise<void> {
  const [drafts, notes] = await Promise.all([
    transaction.listRecords(getCollection('drafts').where('supervisionId', '==', supervisionId)),
    transaction.listRecords(getCollection('notes').where('supervisionId', '==', supervisionId)),
  ]);
  const attachments = notes.flatMap((note) => note.attachment ?? []);

  for (const file of [...drafts, ...attachments]) {
    removeFile(transaction, file.storageKey);
  }
}

/** Deletes what a deleted supervision owned. Idempotent, since a trigger can run more than once. */
export async function deleteSupervisionRecords(supervisionId: string): Promise<void> {
  // The files are removed first, because their storage keys are read from the records.
  await runRecordTransaction((transaction) => removeSupervisionFiles(transaction, supervisionId));

  for (const collectionName of COLLECTION_NAMES) {
    await deleteMatchingRecords(
      getCollection(collectionName).where('supervisionId', '==', supervisionId),
    );
  }
}
