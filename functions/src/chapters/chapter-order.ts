import type { Chapter } from '@/domain/chapters/chapter';
import { getCollection } from '@/functions/src/database/collections';
import type { RecordTransaction } from '@/functions/src/database/record-transaction';

export async function listOrderedChapters(
  transaction: RecordTransaction,
  supervisionId: string,
): Promise<Chapter[]> {
  const chapters = await transaction.listRecords(
    getCollection('chapters').where('supervisionId', '==', supervisionId),
  );
  return chapters.sort((left, right) => left.order - right.order);
}

/** Sets the `order` of each of `chapters` to the index of its id in `orderedIds`. */
export function saveChapterOrder(
  transaction: RecordTransaction,
  chapters: Chapter[],
  orderedIds: string[],
): void {
  for (const chapter of chapters) {
    const order = orderedIds.indexOf(chapter.id);
    if (order !== chapter.order) {
      transaction.updateRecord(getCollection('chapters'), chapter.id, { order });
    }
  }
}
