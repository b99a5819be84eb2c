import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm, useFormState, type UseFormReturn } from 'react-hook-form';

import type { Chapter } from '@/domain/chapters/chapter';
import { usePersistedReview } from '@/hooks/reviews/use-persisted-review';
import { useFormListener } from '@/hooks/use-form-listener';
import {
  createReviewFormState,
  isBlankReview,
  type ReviewFormState,
} from '@/lib/reviews/review-form-state';
import { reviewFormSchema } from '@/lib/reviews/validate-review';

export type ReviewForm = UseFormReturn<ReviewFormState>;

/** Saves each change on the phone. The chapter's `persistedFormState` must have been read. */
export function useReviewForm(chapter: Chapter): ReviewForm {
  const { persistedFormState, persistFormState } = usePersistedReview(chapter);
  const [defaultValues] = useState(
    () => persistedFormState ?? createReviewFormState(chapter.newestDraft, randomUUID),
  );
  const form = useForm({
    resolver: zodResolver(reviewFormSchema),
    mode: 'onChange',
    defaultValues,
  });
  const { isSubmitted } = useFormState({ control: form.control });

  useFormListener(form.subscribe, (state) => {
    persistFormState(isBlankReview(state) ? null : state);

    // The fields' errors depend on each other, and the form revalidates only the changed field.
    if (isSubmitted) {
      void form.trigger();
    }
  });

  return form;
}
