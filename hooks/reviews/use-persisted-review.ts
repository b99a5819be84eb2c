import { useSession } from '@/contexts/session-context';
import { useStoredValue } from '@/hooks/use-stored-value';
import type { ReviewFormState } from '@/lib/reviews/review-form-state';
import { getUnsentKey } from '@/lib/storage/storage-keys';

interface PersistedReview {
  /** Undefined until it has been read, and null if the chapter has no unsent review. */
  persistedFormState: ReviewFormState | null | undefined;
  persistFormState: (state: ReviewFormState | null) => void;
}

export function usePersistedReview(chapterId: string): PersistedReview {
  const { uid } = useSession();
  const [persistedFormState, persistFormState] = useStoredValue<ReviewFormState>(
    getUnsentKey(uid, `review/${chapterId}`),
  );

  return { persistedFormState, persistFormState };
}
