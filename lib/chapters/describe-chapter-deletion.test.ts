import { INITIAL_CHAPTER_STATE } from '@/domain/chapters/chapter-status';
import { describeChapterDeletion } from '@/lib/chapters/describe-chapter-deletion';
import { createI18n } from '@/locales/create-i18n';

const { t } = createI18n('en');

it('says that a new chapter has no drafts', () => {
  expect(describeChapterDeletion(t, INITIAL_CHAPTER_STATE, [])).toBe(
    "It has no drafts. This can't be undone.",
  );
});

it('names the drafts, the notes and the decision', () => {
  const chapter = { status: 'completed', lastDecision: { status: 'completed' } };
  const versions = [{ threads: [{}] }, { threads: [{}, {}] }];

  expect(describeChapterDeletion(t, chapter, versions)).toBe(
    'Its 2 drafts will be deleted. 3 notes will be deleted too. Its approval will be lost. ' +
      "Your supervisor will be notified. This can't be undone.",
  );
});
