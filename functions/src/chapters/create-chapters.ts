import { randomUUID } from 'node:crypto';

import { MAX_CHAPTER_COUNT, type Chapter } from '@/domain/chapters/chapter';
import { INITIAL_CHAPTER_STATE } from '@/domain/chapters/chapter-status';
import type { CommandResult, ParsedInput } from '@/domain/commands/command-definitions';
import { CommandError } from '@/domain/commands/command-error';
import type { EventContent } from '@/domain/history/event-content';
import { getChapterEventContent } from '@/functions/src/chapters/chapter-event-content';
import { listOrderedChapters } from '@/functions/src/chapters/chapter-order';
import { loadActiveSupervision } from '@/functions/src/commands/authorization';
import type { CommandContext } from '@/functions/src/commands/command-context';
import { getCollection } from '@/functions/src/database/collections';
import { createActivityEvent } from '@/functions/src/history/create-activity-event';

function getEventContent(supervisionId: string, chapters: Chapter[]): EventContent {
  const [firstChapter] = chapters;
  if (firstChapter && chapters.length === 1) {
    return getChapterEventContent('chapterAdded', firstChapter);
  }

  return {
    refType: 'supervision',
    refId: supervisionId,
    translationKey: 'chaptersAdded',
    translationParams: { chapterCount: chapters.length },
  };
}

export async function createChapters(
  context: CommandContext,
  { supervisionId, chapterTitles }: ParsedInput<'createChapters'>,
): Promise<CommandResult<'createChapters'>> {
  const { transaction, now } = context;
  const supervision = await loadActiveSupervision(context, supervisionId, 'student');
  const existingChapters = await listOrderedChapters(transaction, supervisionId);

  const chapterCount = existingChapters.length + chapterTitles.length;
  if (chapterCount > MAX_CHAPTER_COUNT) {
    throw new CommandError(
      'limit_exceeded',
      `chapterCount=${chapterCount} exceeds limit=${MAX_CHAPTER_COUNT}`,
      { limit: MAX_CHAPTER_COUNT },
    );
  }

  const chapters: Chapter[] = chapterTitles.map((title, index) => ({
    ...INITIAL_CHAPTER_STATE,
    id: randomUUID(),
    supervisionId,
    memberIds: supervision.memberIds,
    title,
    order: existingChapters.length + index,
    isActive: true,
    updatedAt: now,
  }));
  for (const chapter of chapters) {
    transaction.setRecord(getCollection('chapters'), chapter);
  }

  const content = getEventContent(supervisionId, chapters);
  createActivityEvent(context, supervision, { ...content, type: 'status' });

  return { chapterIds: chapters.map((chapter) => chapter.id) };
}
