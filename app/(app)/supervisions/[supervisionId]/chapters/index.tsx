import type { ReactNode } from 'react';

import { ChapterListScreen } from '@/components/chapters/chapter-list-screen';
import { SupervisionRoute } from '@/components/supervisions/supervision-route';
import { DetailHeader } from '@/components/ui/header';

export default function ChapterListRoute(): ReactNode {
  return (
    <SupervisionRoute>
      {(supervision) => <ChapterListScreen supervision={supervision} Header={DetailHeader} />}
    </SupervisionRoute>
  );
}
