import type { Chapter } from '@/domain/chapters/chapter';
import type { EventContent } from '@/domain/history/event-content';
import type { Note } from '@/domain/reviews/note';
import type { EventKey } from '@/locales/keys';

/** Returns the content of an event or a notification that opens `chapter`. */
export function getChapterEventContent(
  translationKey: EventKey,
  chapter: Chapter,
  translationParams: EventContent['translationParams'] = {},
): EventContent {
  return {
    refType: 'chapter',
    refId: chapter.id,
    translationKey,
    translationParams: { chapterTitle: chapter.title, ...translationParams },
  };
}

/** Returns the content of an event or a notification that opens a draft of `chapter`. */
export function getDraftEventContent(
  translationKey: EventKey,
  chapter: Chapter,
  { draftId, draftVersion }: Pick<Note, 'draftId' | 'draftVersion'>,
  translationParams: EventContent['translationParams'] = {},
): EventContent {
  return {
    refType: 'draft',
    refId: draftId,
    translationKey,
    translationParams: { chapterTitle: chapter.title, version: draftVersion, ...translationParams },
  };
}
