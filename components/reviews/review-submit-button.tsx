import { useState, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/notice';
import type { ReviewForm } from '@/hooks/reviews/use-review-form';
import type { Action } from '@/hooks/use-action';
import type { ReviewFormState } from '@/lib/reviews/review-form-state';

interface ReviewSubmitButtonProps {
  form: ReviewForm;
  submission: Action<ReviewFormState>;
}

export function ReviewSubmitButton({ form, submission }: ReviewSubmitButtonProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = form;
  const { errors, isSubmitted } = useFormState({ control });
  const draft = useWatch({ control, name: 'draft' });
  const [submittedDraftId, setSubmittedDraftId] = useState<string>();

  const submitForm = handleSubmit(
    (state) => {
      Keyboard.dismiss();
      setSubmittedDraftId(state.draft?.id);
      submission.runAction(state);
    },
    // DeadlineField and its error are hidden while the keyboard is visible.
    ({ revisionDeadline }) => revisionDeadline && Keyboard.dismiss(),
  );

  function getFooterMessage(): string | null {
    // An invalid field can be outside the viewport.
    if (isSubmitted && (errors.notes || errors.decision)) {
      return t('reviews.errors.invalidFields');
    }
    if (isSubmitted && errors.attachments) {
      return t('reviews.errors.uploadPending');
    }

    // An error for one version no longer applies after the form continues with another.
    return submittedDraftId === draft?.id ? submission.errorMessage : null;
  }

  return (
    <>
      <ErrorNotice message={getFooterMessage()} />
      <Button label={t('reviews.send')} isBusy={submission.isPending} onPress={submitForm} />
    </>
  );
}
