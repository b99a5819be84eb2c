import { useSession } from '@/contexts/session-context';
import type { Chapter } from '@/domain/chapters/chapter';
import { useStoredValue } from '@/hooks/use-stored-value';
import { getRecordUnsentKey } from '@/lib/chapters/unsent-work';
import type { ReviewFormState } from '@/lib/reviews/review-form-state';

interface PersistedReview {
  /** Undefined until it has been read, and null if the chapter has no unsent review. */
  persistedFormState: ReviewFormState | null | undefined;
  persistFormState: (state: ReviewFormState | null) => void;
}

export function usePersistedReview(chapter: Chapter): PersistedReview {
  const { uid } = useSession();
  const [persistedFormState, persistFormState] = useStoredValue<ReviewFormState>(
    getRecordUnsentKey(uid, 'chapters', chapter, 'review'),
  );

  return { persistedFormState, persistFormState };
}
