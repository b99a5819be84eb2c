import type { ReadableRecords } from '@/domain/records';

export type CollectionName = keyof ReadableRecords;

export interface CachedRecord {
  id: string;
}

/** A filter on a time field takes a Date. */
type Filter<Field> = [
  field: Field,
  operator: '==' | '!=' | 'in' | '<' | '<=' | '>' | '>=',
  value: string | boolean | null | Date | readonly string[],
];

export interface QueryDefinition<Field extends string = string> {
  collection: CollectionName;
  /** Selects one document; the other options then do not apply. */
  documentId?: string;
  /** The filter that limits the collection to the account's own records is added to these. */
  filters?: Filter<Field>[];
  newestFirstBy?: Field;
  limit?: number;
  /** Keeps the result out of the phone's storage. */
  isTransient?: boolean;
}

/** A Firestore query as plain data, which is also its cache key. */
export interface LiveQuery<Name extends CollectionName> extends QueryDefinition<
  keyof ReadableRecords[Name] & string
> {
  collection: Name;
}

/** `offline` means that the phone has no copy and the server cannot be reached. */
export type QueryState<Data> =
  { status: 'loading' | 'offline' | 'error'; data?: undefined } | { status: 'ready'; data: Data };

export function mapQueryState<Data, Result>(
  state: QueryState<Data>,
  selectData: (data: Data) => Result,
): QueryState<Result> {
  return state.status === 'ready' ? { status: 'ready', data: selectData(state.data) } : state;
}

/** Is ready, with each query's data under its name, when all of `states` are ready. */
export function combineQueryStates<Data extends object>(states: {
  [Name in keyof Data]: QueryState<Data[Name]>;
}): QueryState<Data> {
  const data: Record<string, unknown> = {};

  for (const [name, state] of Object.entries<QueryState<unknown>>(states)) {
    if (state.status !== 'ready') {
      return state;
    }
    data[name] = state.data;
  }

  return { status: 'ready', data: data as Data };
}
