import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useSupervisionNotes } from '@/hooks/notes/use-supervision-notes';
import type { ReviewFormState } from '@/lib/reviews/review-form-state';

interface DeliveredReviewNoticeProps {
  control: Control<ReviewFormState>;
  supervisionId: string;
}

/** Shown when the server holds notes of this form, because the response to a submission was lost. */
export function DeliveredReviewNotice({
  control,
  supervisionId,
}: DeliveredReviewNoticeProps): ReactNode {
  const { t } = useTranslation();
  const serverNotes = useSupervisionNotes(supervisionId).data;
  const noteIds = useWatch({ control, compute: ({ notes }) => notes.map((note) => note.noteId) });

  return (
    serverNotes?.some(({ id }) => noteIds.includes(id)) && (
      <Notice variant="info" icon="checkmark-done" message={t('reviews.alreadyDelivered')} />
    )
  );
}
