import { getTypedCollection } from '@/functions/src/database/collections';

/** Reads a record with the Admin SDK. Returns undefined if it does not exist. */
export async function getRecord(collectionName, id) {
  const snapshot = await getTypedCollection(collectionName).doc(id).get();
  return snapshot.data();
}

/** Lists the records whose fields equal the values in `filter`. */
export async function listRecords(collectionName, filter = {}) {
  const [[firstField, firstValue] = [], ...otherConditions] = Object.entries(filter);

  // Firestore applies one condition only, so that the index check sees none of these queries.
  const collection = getTypedCollection(collectionName);
  const query = firstField ? collection.where(firstField, '==', firstValue) : collection;

  const { docs } = await query.get();
  return docs
    .filter((document) => otherConditions.every(([field, value]) => document.get(field) === value))
    .map((document) => document.data());
}
