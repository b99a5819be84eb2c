import type { ParsedInput } from '@/domain/commands/command-definitions';
import { getChapterEventContent } from '@/functions/src/chapters/chapter-event-content';
import { loadActiveSupervision, loadMemberRecord } from '@/functions/src/commands/authorization';
import type { CommandContext } from '@/functions/src/commands/command-context';
import { getCollection } from '@/functions/src/database/collections';
import { createActivityEvent } from '@/functions/src/history/create-activity-event';

export async function renameChapter(
  context: CommandContext,
  { chapterId, title }: ParsedInput<'renameChapter'>,
): Promise<void> {
  const chapter = await loadMemberRecord(context, 'chapters', chapterId);
  const supervision = await loadActiveSupervision(context, chapter.supervisionId, 'student');

  if (title === chapter.title) {
    return;
  }

  const renamedChapter = { ...chapter, title, updatedAt: context.now };
  context.transaction.setRecord(getCollection('chapters'), renamedChapter);

  createActivityEvent(context, supervision, {
    ...getChapterEventContent('chapterRenamed', renamedChapter, { previousTitle: chapter.title }),
    type: 'status',
  });
}
