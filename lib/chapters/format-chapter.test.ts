import { INITIAL_CHAPTER_STATE } from '@/domain/chapters/chapter-status';
import { formatChapterCaption, formatStatusDetail } from '@/lib/chapters/format-chapter';
import { createI18n } from '@/locales/create-i18n';

const { t } = createI18n('en');
const now = Date.parse('2027-01-11T08:00');
const futureDeadline = Date.parse('2027-01-14T23:59');
const passedDeadline = Date.parse('2027-01-09T23:59');
const draft = { version: 3, uploadedAt: Date.parse('2027-01-04T10:00') };
const lastDecision = { status: 'completed', decidedAt: Date.parse('2027-01-05T10:00') };
const activeChapter = { ...INITIAL_CHAPTER_STATE, isActive: true };

describe.each([
  ['with no draft', {}, 'No drafts', 'Waiting for the first draft'],
  ['in review', { unreviewedDraft: draft }, 'In review', 'Version 3 is waiting for review'],
  [
    'with a future deadline',
    { revisionDeadline: futureDeadline },
    'Due 14 Jan',
    'Due Thu 14 Jan, 23:59 · 3 days left',
  ],
  [
    'with a passed deadline',
    { revisionDeadline: passedDeadline },
    '2 days overdue',
    'Due Sat 9 Jan, 23:59 · 2 days overdue',
  ],
  [
    'of an ended supervision',
    { revisionDeadline: passedDeadline, isActive: false },
    'Due 9 Jan',
    'Due Sat 9 Jan, 23:59',
  ],
  [
    'that is completed',
    { status: 'completed', newestDraft: draft, lastDecision },
    'v3 · 4 Jan',
    'Approved on 5 Jan 2027',
  ],
  ['without its approved draft', { lastDecision }, 'No drafts', 'The approved version was deleted'],
])('a chapter %s', (_, fields, expectedCaption, expectedDetail) => {
  const chapter = { ...activeChapter, ...fields };

  it(`has the caption "${expectedCaption}"`, () => {
    expect(formatChapterCaption(t, chapter, now)).toBe(expectedCaption);
  });

  it(`has the status detail "${expectedDetail}"`, () => {
    expect(formatStatusDetail(t, chapter, now)).toBe(expectedDetail);
  });
});
