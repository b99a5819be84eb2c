import type { ParsedInput } from '@/domain/commands/command-definitions';
import { CommandError } from '@/domain/commands/command-error';
import { listOrderedChapters, saveChapterOrder } from '@/functions/src/chapters/chapter-order';
import { loadActiveSupervision } from '@/functions/src/commands/authorization';
import type { CommandContext } from '@/functions/src/commands/command-context';

export async function reorderChapters(
  context: CommandContext,
  { supervisionId, chapterIds }: ParsedInput<'reorderChapters'>,
): Promise<void> {
  await loadActiveSupervision(context, supervisionId, 'student');
  const chapters = await listOrderedChapters(context.transaction, supervisionId);

  const isPermutation =
    chapterIds.length === chapters.length &&
    chapters.every((chapter) => chapterIds.includes(chapter.id));
  if (!isPermutation) {
    throw new CommandError(
      'version_conflict',
      `chapterIds is not a permutation of the chapters of supervisionId=${supervisionId}`,
    );
  }

  saveChapterOrder(context.transaction, chapters, chapterIds);
}
