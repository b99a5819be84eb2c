import type { ReadableRecords } from '@/domain/records';
import type { CollectionName, LiveQuery } from '@/lib/cache/live-query';

/** The first page of a list that is ordered by a time field. `limit` is the page size. */
export type PagedQuery<Name extends CollectionName> = LiveQuery<Name> &
  Required<Pick<LiveQuery<Name>, 'newestFirstBy' | 'limit'>>;

/**
 * Returns the queries that extend `records` by one page; the last of them is that page. Pages start
 * at a time and not at a document, so a list that was restored from the phone can be extended too.
 */
export function createNextPageQueries<Name extends CollectionName>(
  firstPage: PagedQuery<Name>,
  lastPage: LiveQuery<Name>,
  records: ReadableRecords[Name][],
): LiveQuery<Name>[] {
  const { newestFirstBy: timeField, filters = [] } = firstPage;
  const times = records.map((record) => Number(record[timeField]));
  const oldestTime = Math.min(...times);

  // Records of one transaction share a time, so the page includes the oldest millisecond again.
  const overlapCount = times.filter((time) => time === oldestTime).length;
  const nextPage: LiveQuery<Name> = {
    ...firstPage,
    filters: [...filters, [timeField, '<', new Date(oldestTime + 1)]],
    limit: firstPage.limit + overlapCount,
    isTransient: true,
  };

  // An insertion pushes a page's oldest record past its limit. This query keeps it in the list.
  const unlimitedLastPage: LiveQuery<Name> = {
    ...lastPage,
    filters: [...(lastPage.filters ?? []), [timeField, '>=', new Date(oldestTime)]],
    limit: undefined,
    isTransient: true,
  };

  return [unlimitedLastPage, nextPage];
}

/** Returns each record of `pages` once, newest first. */
export function mergePages<Name extends CollectionName>(
  { newestFirstBy: timeField }: PagedQuery<Name>,
  pages: ReadableRecords[Name][][],
): ReadableRecords[Name][] {
  const recordsById = new Map<string, ReadableRecords[Name]>();
  for (const page of pages) {
    for (const record of page) {
      recordsById.set(record.id, recordsById.get(record.id) ?? record);
    }
  }

  return [...recordsById.values()].sort((a, b) => Number(b[timeField]) - Number(a[timeField]));
}
