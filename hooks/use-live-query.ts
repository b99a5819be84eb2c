import { hashKey, skipToken, useQueries, type UseQueryResult } from '@tanstack/react-query';
import { use, useEffect, useState } from 'react';

import { SessionContext } from '@/contexts/session-context';
import type { ReadableRecords } from '@/domain/records';
import { useIsOnline } from '@/hooks/use-is-online';
import type { CollectionName, LiveQuery, QueryState } from '@/lib/cache/live-query';

type RecordsState<Name extends CollectionName> = QueryState<ReadableRecords[Name][]>;

const LOADING_STATE = { status: 'loading' } as const;
const OFFLINE_STATE = { status: 'offline' } as const;

/** Returns one reference for as long as the content of `values` stays equal. */
function useStableArray<Value>(values: Value[]): Value[] {
  const [stableValues, setStableValues] = useState(values);

  if (hashKey(values) === hashKey(stableValues)) {
    return stableValues;
  }

  setStableValues(values);
  return values;
}

export function useLiveQueries<Name extends CollectionName>(
  queries: LiveQuery<Name>[],
): RecordsState<Name>[] {
  const store = use(SessionContext)?.liveQueries;
  const stableQueries = useStableArray(queries);
  const isOnline = useIsOnline();

  useEffect(() => {
    const releaseCallbacks = stableQueries.map((query) => store?.observeQuery(query));
    return () => releaseCallbacks.forEach((releaseQuery) => releaseQuery?.());
  }, [store, stableQueries]);

  const results = useQueries({
    queries: stableQueries.map((query) => ({
      queryKey: store?.getQueryKey(query) ?? [],
      queryFn: skipToken,
    })),
  }) as UseQueryResult<RecordsState<Name>>[];

  // No state yet means that the phone's copy is still being read, which is not offline.
  return results.map(({ data: state }) =>
    state?.status === 'loading' && !isOnline ? OFFLINE_STATE : (state ?? LOADING_STATE),
  );
}

/**
 * Returns the records of `query`: the phone's copy at once, then each change from the server.
 * A null `query` stays in the loading state.
 */
export function useLiveQuery<Name extends CollectionName>(
  query: LiveQuery<Name> | null,
): RecordsState<Name> {
  const [state = LOADING_STATE] = useLiveQueries(query ? [query] : []);
  return state;
}
