import { getTypedCollection } from '@/functions/src/database/collections';

/** Reads a record with the Admin SDK. Returns undefined if it does not exist. */
export async function getRecord(collectionName, id) {
  const snapshot = await getTypedCollection(collectionName).doc(id).get();
  return snapshot.data();
}

/** Lists the records whose fields equal the values in `filter`. */
export async function listRecords(collectionName, filter = {}) {
  let query = getTypedCollection(collectionName);
  for (const [field, value] of Object.entries(filter)) {
    query = query.where(field, '==', value);
  }

  const snapshot = await query.get();
  return snapshot.docs.map((document) => document.data());
}
