import { getFirestore, type Query } from 'firebase-admin/firestore';

/** Deletes outside a transaction, whose size is limited. Rejects if any deletion fails. */
export async function deleteMatchingRecords<Data>(query: Query<Data>): Promise<void> {
  const snapshot = await query.select().get();

  const bulkWriter = getFirestore().bulkWriter();
  const deletions = snapshot.docs.map((document) => bulkWriter.delete(document.ref));
  await Promise.all([...deletions, bulkWriter.close()]);
}
