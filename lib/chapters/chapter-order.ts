import type { Chapter } from '@/domain/chapters/chapter';

/**
 * Sorts `chapters` by their index in `chapterIds`. Another device can change the chapters meanwhile,
 * so a chapter that is not in `chapterIds` comes last and an unknown id is ignored.
 */
export function sortChaptersByIds(chapters: Chapter[], chapterIds: string[]): Chapter[] {
  return [
    ...chapterIds.flatMap((chapterId) => chapters.filter(({ id }) => id === chapterId)),
    ...chapters.filter(({ id }) => !chapterIds.includes(id)),
  ];
}

/** Returns the ids of `chapters`, with `chapterId` at `targetIndex`. */
export function moveChapterId(
  chapters: Chapter[],
  chapterId: string,
  targetIndex: number,
): string[] {
  const chapterIds = chapters.map(({ id }) => id).filter((id) => id !== chapterId);
  chapterIds.splice(targetIndex, 0, chapterId);

  return chapterIds;
}
