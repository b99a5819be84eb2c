import { findMissingIndexes } from '@/dev/backend/missing-indexes';

const memberIds = { fieldPath: 'memberIds', arrayConfig: 'CONTAINS' };
const status = { fieldPath: 'status', order: 'ASCENDING' };
const startAt = { fieldPath: 'startAt', order: 'ASCENDING' };

function createUsedIndex(...fields) {
  return {
    name: 'projects/demo-paraf/databases/(default)/collectionGroups/meetings/indexes/_',
    queryScope: 'COLLECTION',
    fields: [...fields, { fieldPath: '__name__', order: 'ASCENDING' }],
  };
}

function createDefinition(...fields) {
  return { collectionGroup: 'meetings', queryScope: 'COLLECTION', fields };
}

it('returns a missing index once, in the format of firestore.indexes.json', () => {
  const usedIndex = createUsedIndex(memberIds, startAt);

  const missingIndexes = findMissingIndexes([usedIndex, usedIndex], []);

  expect(missingIndexes).toEqual([createDefinition(memberIds, startAt)]);
});

it('omits a defined index', () => {
  const definition = createDefinition(memberIds, startAt);

  expect(findMissingIndexes([createUsedIndex(memberIds, startAt)], [definition])).toEqual([]);
});

it('returns an index that is defined only in the opposite order', () => {
  const definition = createDefinition(memberIds, { ...startAt, order: 'DESCENDING' });

  expect(findMissingIndexes([createUsedIndex(memberIds, startAt)], [definition])).toHaveLength(1);
});

it('omits the index of a query that has only equality filters', () => {
  expect(findMissingIndexes([createUsedIndex(memberIds, status)], [])).toEqual([]);
});
