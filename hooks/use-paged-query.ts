import { hashKey } from '@tanstack/react-query';
import { useState } from 'react';

import type { ReadableRecords } from '@/domain/records';
import { useLiveQueries, useLiveQuery } from '@/hooks/use-live-query';
import {
  mapQueryState,
  type CollectionName,
  type LiveQuery,
  type QueryState,
} from '@/lib/cache/live-query';
import { createNextPageQueries, mergePages, type PagedQuery } from '@/lib/cache/query-pages';

export interface Pagination {
  /** The status of the oldest page that has been requested. */
  lastPageStatus: QueryState<unknown>['status'];
  hasNextPage: boolean;
  loadNextPage: () => void;
}

export interface PagedRecords<Data> {
  state: QueryState<Data[]>;
  pagination: Pagination;
}

/** A live list, newest first, that grows by one page at a time. Its first page is persisted. */
export function usePagedQuery<Name extends CollectionName>(
  firstPage: PagedQuery<Name>,
): PagedRecords<ReadableRecords[Name]> {
  const queryHash = hashKey([firstPage]);
  const [requested, setRequested] = useState({ queryHash, queries: [] as LiveQuery<Name>[] });
  const olderQueries = requested.queryHash === queryHash ? requested.queries : [];

  const firstPageState = useLiveQuery(firstPage);
  const olderStates = useLiveQueries(olderQueries);

  const state = mapQueryState(firstPageState, (records) =>
    mergePages(firstPage, [records, ...olderStates.map((page) => page.data ?? [])]),
  );

  const lastPageQuery = olderQueries.at(-1) ?? firstPage;
  const lastPageState = olderStates.at(-1) ?? firstPageState;
  const hasNextPage = lastPageState.data?.length === lastPageQuery.limit;

  function loadNextPage(): void {
    if (hasNextPage && state.data) {
      const nextQueries = createNextPageQueries(firstPage, lastPageQuery, state.data);
      setRequested({ queryHash, queries: [...olderQueries, ...nextQueries] });
    }
  }

  return { state, pagination: { lastPageStatus: lastPageState.status, hasNextPage, loadNextPage } };
}
