import type { Href } from 'expo-router';

import type { Chapter } from '@/domain/chapters/chapter';

export function getReviewPath({ supervisionId, id }: Chapter): Href {
  return `/supervisions/${supervisionId}/chapters/${id}/review`;
}
