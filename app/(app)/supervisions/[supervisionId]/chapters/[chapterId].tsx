import type { ReactNode } from 'react';

import { ChapterDetailScreen } from '@/components/chapters/chapter-detail-screen';
import { ChapterRoute } from '@/components/chapters/chapter-route';

export default function ChapterDetailRoute(): ReactNode {
  return (
    <ChapterRoute>
      {(chapter, supervision) => (
        <ChapterDetailScreen supervision={supervision} chapter={chapter} />
      )}
    </ChapterRoute>
  );
}
