import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/services-context';
import type { Chapter } from '@/domain/chapters/chapter';
import { useSupervisionNotes } from '@/hooks/notes/use-supervision-notes';
import { usePersistedReview } from '@/hooks/reviews/use-persisted-review';
import { useAction, type Action } from '@/hooks/use-action';
import { sendCommand } from '@/lib/commands/send-command';
import { assertOnline } from '@/lib/connectivity';
import { buildReviewRequest } from '@/lib/reviews/build-review-request';
import type { ReviewFormState } from '@/lib/reviews/review-form-state';

export function useSubmitReview(chapter: Chapter, onSent: () => void): Action<ReviewFormState> {
  const { t } = useTranslation();
  const { firebase } = useServices();
  const { persistFormState } = usePersistedReview(chapter);
  const serverNotes = useSupervisionNotes(chapter.supervisionId).data;

  return useAction(
    async (state: ReviewFormState) => {
      assertOnline();

      const request = buildReviewRequest(chapter.id, state, serverNotes ?? []);
      if (request) {
        await sendCommand(firebase.functions, request);
      }

      persistFormState(null);
      onSent();
    },
    {
      errorDisplay: 'inline',
      reasonMessages: {
        version_conflict: t('reviews.errors.versionChanged'),
        not_found: t('reviews.errors.versionChanged'),
        upload_incomplete: t('reviews.errors.attachmentExpired'),
        time_in_past: t('reviews.errors.deadlinePassed'),
      },
    },
  );
}
