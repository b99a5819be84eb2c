import type { SupervisionRecord } from '@/domain/supervisions/supervision';

/** Returns every record if `supervisionId` is undefined. */
export function filterBySupervision<Item extends SupervisionRecord>(
  records: Item[],
  supervisionId: string | undefined,
): Item[] {
  return supervisionId === undefined
    ? records
    : records.filter((record) => record.supervisionId === supervisionId);
}
