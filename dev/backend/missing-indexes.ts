interface IndexField {
  fieldPath: string;
  order?: string;
  arrayConfig?: string;
}

/** An element of `indexes` in firestore.indexes.json. */
interface IndexDefinition {
  collectionGroup: string;
  queryScope: string;
  fields: IndexField[];
}

/** An index that a query needed, as the emulator reports it. */
export interface UsedIndex {
  name: string;
  queryScope: string;
  fields: IndexField[];
}

// The emulator reports an equality filter and an ascending order alike. No query orders by these
// fields or takes a range of them.
const EQUALITY_FIELD_PATTERN =
  /(Id|By|Key)$|^is[A-Z]|^(read|readAt|resolved|pendingReview|status|type)$/;

function convertUsedIndex({ name, queryScope, fields }: UsedIndex): IndexDefinition {
  return {
    collectionGroup: name.replace(/^.*\/collectionGroups\/|\/indexes\/.*$/g, ''),
    queryScope,
    fields: fields.filter((field) => field.fieldPath !== '__name__'),
  };
}

function isEqualityField({ fieldPath, order, arrayConfig }: IndexField): boolean {
  return (
    arrayConfig === 'CONTAINS' || (order === 'ASCENDING' && EQUALITY_FIELD_PATTERN.test(fieldPath))
  );
}

/** Firestore serves equality filters by merging its automatic single-field indexes. */
function requiresDefinition({ queryScope, fields }: IndexDefinition): boolean {
  return queryScope !== 'COLLECTION' || !fields.every(isEqualityField);
}

function getIndexKey({ collectionGroup, queryScope, fields }: IndexDefinition): string {
  const fieldKeys = fields.map((field) => `${field.fieldPath}:${field.order ?? field.arrayConfig}`);
  return [collectionGroup, queryScope, ...fieldKeys].join();
}

export function findMissingIndexes(
  usedIndexes: UsedIndex[],
  definedIndexes: IndexDefinition[],
): IndexDefinition[] {
  const requiredIndexes = usedIndexes.map(convertUsedIndex).filter(requiresDefinition);
  const missingIndexesByKey = new Map(requiredIndexes.map((index) => [getIndexKey(index), index]));

  for (const index of definedIndexes) {
    missingIndexesByKey.delete(getIndexKey(index));
  }
  return [...missingIndexesByKey.values()];
}
