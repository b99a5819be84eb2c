import { createChapter, createChapterFixture } from '@/dev/backend/chapter-fixture';
import { createSupervisionFixture } from '@/dev/backend/supervision-fixture';
import { runCommandAs } from '@/dev/backend/test-user';
import { getRecord, listRecords } from '@/tests/support/records';

async function createChapterList(chapterTitles) {
  const fixture = await createSupervisionFixture();
  const input = { supervisionId: fixture.supervisionId, chapterTitles };
  return { ...fixture, ...(await runCommandAs(fixture.student, 'createChapters', input)) };
}

async function getOrderByTitle() {
  const chapters = await listRecords('chapters');
  return Object.fromEntries(chapters.map(({ title, order }) => [title, order]));
}

describe('createChapters', () => {
  it('creates a not_started chapter that both members can read', async () => {
    const { chapterId, student, lecturer } = await createChapterFixture();

    expect(await getRecord('chapters', chapterId)).toMatchObject({
      title: 'Research Method',
      status: 'not_started',
      isActive: true,
      memberIds: [student.uid, lecturer.uid],
    });
  });

  it('appends to the existing chapters', async () => {
    const fixture = await createChapterList(['A', 'B']);

    await createChapter(fixture, { title: 'C' });

    expect(await getOrderByTitle()).toEqual({ A: 0, B: 1, C: 2 });
  });

  it('writes one event for several chapters', async () => {
    await createChapterList(['A', 'B', 'C']);

    expect(await listRecords('activityEvents', { summary: '3 chapters added' })).toHaveLength(1);
  });

  it('rejects the 51st chapter', async () => {
    const fixture = await createChapterList(Array(50).fill('Bab'));

    await expect(createChapter(fixture)).rejects.toMatchObject({
      reason: 'limit_exceeded',
      details: { limit: 50 },
    });
  });
});

describe('renameChapter', () => {
  it('keeps markup as typed in the title and in its event', async () => {
    const { student, chapterId } = await createChapterFixture();
    const title = '<b>A & B</b> {{previousTitle}} $t(key) 1/2';

    await runCommandAs(student, 'renameChapter', { chapterId, title });

    expect(await getRecord('chapters', chapterId)).toMatchObject({ title });
    expect(await listRecords('activityEvents', { translationKey: 'chapterRenamed' })).toMatchObject(
      [{ summary: `Research Method renamed to ${title}` }],
    );
  });

  it('writes no event for an unchanged title', async () => {
    const { student, chapterId } = await createChapterFixture();

    await runCommandAs(student, 'renameChapter', { chapterId, title: ' Research Method ' });

    expect(await listRecords('activityEvents', { translationKey: 'chapterRenamed' })).toEqual([]);
  });
});

describe('reorderChapters', () => {
  it('orders the chapters as chapterIds lists them', async () => {
    const { student, supervisionId, chapterIds } = await createChapterList(['A', 'B', 'C']);

    const input = { supervisionId, chapterIds: chapterIds.toReversed() };
    await runCommandAs(student, 'reorderChapters', input);

    expect(await getOrderByTitle()).toEqual({ C: 0, B: 1, A: 2 });
  });

  it.each([
    ['a missing id', ([firstId]) => [firstId], 'version_conflict'],
    ['an unknown id', ([firstId]) => [firstId, 'unknown'], 'version_conflict'],
    ['an extra id', (ids) => ['unknown', ...ids], 'version_conflict'],
    ['a duplicate id', ([firstId]) => [firstId, firstId], 'invalid_input'],
  ])('rejects a list with %s', async (_, selectIds, reason) => {
    const { student, supervisionId, chapterIds } = await createChapterList(['A', 'B']);

    const input = { supervisionId, chapterIds: selectIds(chapterIds) };

    await expect(runCommandAs(student, 'reorderChapters', input)).rejects.toMatchObject({ reason });
  });
});
