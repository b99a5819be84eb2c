type Fields = Record<string, unknown>;

const TIME_FIELD_NAME = /^at$|At$|Deadline$/;

function convertValue(value: unknown, convertTime: (time: unknown) => unknown): unknown {
  if (Array.isArray(value)) {
    return value.map((element) => convertValue(element, convertTime));
  }

  const isMap = typeof value === 'object' && value !== null && !ArrayBuffer.isView(value);
  return isMap ? convertTimeFields(value, convertTime) : value;
}

function convertTimeFields(fields: object, convertTime: (time: unknown) => unknown): Fields {
  const convertedFields: Fields = {};
  for (const [name, value] of Object.entries(fields)) {
    const isTime = value !== null && TIME_FIELD_NAME.test(name);
    convertedFields[name] = isTime ? convertTime(value) : convertValue(value, convertTime);
  }
  return convertedFields;
}

/**
 * Converts each time field (`at`, `…At` or `…Deadline`, at any depth) from epoch milliseconds to a
 * Date, which Firestore stores as a Timestamp.
 */
export function encodeRecord(fields: object): Fields {
  return convertTimeFields(fields, (time) => new Date(time as number));
}

/** The inverse of `encodeRecord`, for the document with the given `id`. */
export function decodeRecord<StoredRecord>(id: string, fields: object): StoredRecord {
  const decodedFields = convertTimeFields(fields, (time) =>
    Math.floor((time as { toMillis(): number }).toMillis()),
  );
  return { ...decodedFields, id } as StoredRecord;
}
