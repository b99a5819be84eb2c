import type { ReactNode } from 'react';

import { UnavailablePlaceholder } from '@/components/ui/query-fallback';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';

export default function NotFoundRoute(): ReactNode {
  return (
    <Screen>
      <ScrollContent isCentered>
        <UnavailablePlaceholder />
      </ScrollContent>
    </Screen>
  );
}
