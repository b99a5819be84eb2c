import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { DeadlineField } from '@/components/reviews/deadline-field';
import { DecisionField } from '@/components/reviews/decision-field';
import { DeliveredReviewNotice } from '@/components/reviews/delivered-review-notice';
import { DiscardReviewRow } from '@/components/reviews/discard-review-row';
import { NewNoteList } from '@/components/reviews/new-note-list';
import { ResolvedNotesField } from '@/components/reviews/resolved-notes-field';
import { ReviewSubmitButton } from '@/components/reviews/review-submit-button';
import { ReviewedDraftCard } from '@/components/reviews/reviewed-draft-card';
import { VersionChangeNotice } from '@/components/reviews/version-change-notice';
import { Column } from '@/components/ui/flex';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import type { Chapter } from '@/domain/chapters/chapter';
import type { Supervision } from '@/domain/supervisions/supervision';
import { useReviewForm } from '@/hooks/reviews/use-review-form';
import { useSubmitReview } from '@/hooks/reviews/use-submit-review';
import { joinMetadata } from '@/lib/format-text';

interface ReviewFormSheetProps {
  supervision: Supervision;
  chapter: Chapter;
  onSent: () => void;
}

export function ReviewFormSheet({ supervision, chapter, onSent }: ReviewFormSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useReviewForm(chapter);
  const { control } = form;
  const draft = useWatch({ control, name: 'draft' });
  const decision = useWatch({ control, name: 'decision' });
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const submission = useSubmitReview(chapter, onSent);

  const title = joinMetadata(
    t('reviews.sheetTitle', { chapterTitle: chapter.title }),
    draft && t('reviews.version', { version: draft.version }),
  );

  // The deadline is in the footer to stay in view. Above the keyboard, it would cover the notes.
  const footer = (
    <>
      {decision === 'needs_revision' && !isKeyboardVisible && (
        <Column style={submission.isPending && styles.locked}>
          <DeadlineField control={control} />
        </Column>
      )}
      <ReviewSubmitButton form={form} submission={submission} />
    </>
  );

  return (
    <Sheet title={title} footer={footer}>
      <Column gap="lg" style={submission.isPending && styles.locked}>
        {!submission.isPending && (
          <DeliveredReviewNotice control={control} supervisionId={supervision.id} />
        )}
        <VersionChangeNotice control={control} chapter={chapter} />
        {draft && <ReviewedDraftCard supervision={supervision} draftId={draft.id} />}
        {!draft && !chapter.newestDraft && (
          <Notice
            variant="neutral"
            icon="document-outline"
            message={t('reviews.noDraft', { studentName: supervision.studentName })}
          />
        )}
        <ResolvedNotesField control={control} chapter={chapter} />
        <NewNoteList form={form} supervisionId={supervision.id} />
        <DecisionField control={control} chapter={chapter} />
        <DiscardReviewRow chapter={chapter} />
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // A change made during the submission would be lost when it succeeds.
  locked: { pointerEvents: 'none' },
});
