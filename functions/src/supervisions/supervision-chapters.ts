import type { Chapter } from '@/domain/chapters/chapter';
import { getCollection } from '@/functions/src/database/collections';
import type { WriteContext } from '@/functions/src/database/record-transaction';

export function listChapters(
  { transaction }: WriteContext,
  supervisionId: string,
): Promise<Chapter[]> {
  return transaction.listRecords(
    getCollection('chapters').where('supervisionId', '==', supervisionId),
  );
}
