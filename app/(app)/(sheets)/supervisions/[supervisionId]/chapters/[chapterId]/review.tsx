import type { ReactNode } from 'react';

import { ChapterRoute } from '@/components/chapters/chapter-route';
import { ReviewSheet } from '@/components/reviews/review-sheet';

export default function ReviewRoute(): ReactNode {
  return (
    <ChapterRoute requiredRole="lecturer">
      {(chapter, supervision) => (
        <ReviewSheet key={chapter.id} supervision={supervision} chapter={chapter} />
      )}
    </ChapterRoute>
  );
}
