import { moveChapterId, sortChaptersByIds } from '@/lib/chapters/chapter-order';

const chapters = [{ id: 'a' }, { id: 'b' }, { id: 'c' }];

it.each([
  ['a', 1, ['b', 'a', 'c']],
  ['c', 1, ['a', 'c', 'b']],
])('moves chapterId=%s to targetIndex=%d', (chapterId, targetIndex, expectedIds) => {
  expect(moveChapterId(chapters, chapterId, targetIndex)).toEqual(expectedIds);
});

it('sorts a chapter that is missing from chapterIds last', () => {
  const sortedChapters = sortChaptersByIds(chapters, ['c', 'b']);

  expect(sortedChapters.map(({ id }) => id)).toEqual(['c', 'b', 'a']);
});

it('ignores the id of a deleted chapter', () => {
  const sortedChapters = sortChaptersByIds(chapters, ['b', 'deleted', 'a', 'c']);

  expect(sortedChapters.map(({ id }) => id)).toEqual(['b', 'a', 'c']);
});
