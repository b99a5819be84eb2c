import { INITIAL_CHAPTER_STATE } from '@/domain/chapters/chapter-status';
import { DAY_MS } from '@/domain/time';

import { isAtRisk, summarizeStudents } from './student-summaries';

const NOW = Date.parse('2027-01-11T08:00+07:00');

function buildSupervision(id, fields) {
  return { id, studentName: id, status: 'active', lastStudentActivityAt: NOW, ...fields };
}

function buildChapter(supervisionId, fields) {
  return { ...INITIAL_CHAPTER_STATE, supervisionId, order: 0, ...fields };
}

function summarizeRecords(supervisions, chapters = []) {
  return summarizeStudents({ supervisions, chapters, meetings: [] }, NOW);
}

it('orders students by name, whatever its case or accents', () => {
  const supervisions = ['Zahra', 'Éka', 'bagas', 'Fajar'].map((id) => buildSupervision(id));

  const summaries = summarizeRecords(supervisions);

  expect(summaries.map(({ id }) => id)).toEqual(['bagas', 'Éka', 'Fajar', 'Zahra']);
});

it('gives each student their own chapters, in order', () => {
  const chapters = [buildChapter('a', { order: 1 }), buildChapter('b'), buildChapter('a')];

  const summaries = summarizeRecords([buildSupervision('a'), buildSupervision('b')], chapters);

  expect(summaries.map((summary) => summary.chapters)).toEqual([
    [chapters[2], chapters[0]],
    [chapters[1]],
  ]);
});

describe('isAtRisk', () => {
  it.each([
    [false, 14 * DAY_MS - 1],
    [true, 14 * DAY_MS],
  ])('is %s after %i ms of inactivity', (expected, inactivityMs) => {
    const supervision = buildSupervision('a', { lastStudentActivityAt: NOW - inactivityMs });

    const [summary] = summarizeRecords([supervision]);

    expect(isAtRisk(summary)).toBe(expected);
  });

  it.each([
    [false, 1],
    [true, -1],
  ])('is %s with a revision deadline %i ms from now', (expected, offsetMs) => {
    const chapter = buildChapter('a', { revisionDeadline: NOW + offsetMs });

    const [summary] = summarizeRecords([buildSupervision('a')], [chapter]);

    expect(isAtRisk(summary)).toBe(expected);
  });

  it.each(['completed', 'archived'])('is false for status=%s', (status) => {
    const supervision = buildSupervision('a', { status, lastStudentActivityAt: 0 });

    const [summary] = summarizeRecords([supervision]);

    expect(isAtRisk(summary)).toBe(false);
  });
});
