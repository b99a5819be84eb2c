import { runRecordTransaction } from '@/functions/src/database/record-transaction';
import { getFileCollection } from '@/functions/src/files/stored-files';

const MAX_DELETIONS_PER_RUN = 200;

/** Deletes the uploads that got no Draft or Note before their `expiresAt`. */
export function deleteExpiredUploads(now: number): Promise<void> {
  const files = getFileCollection();

  return runRecordTransaction(async (transaction) => {
    const expiredFiles = await transaction.listRecords(
      files.where('expiresAt', '<=', new Date(now)).limit(MAX_DELETIONS_PER_RUN),
    );

    for (const { id } of expiredFiles) {
      transaction.deleteRecord(files, id);
    }
  });
}
