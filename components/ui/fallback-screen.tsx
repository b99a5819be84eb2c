import type { ReactNode } from 'react';

import { DetailHeader } from '@/components/ui/header';
import { QueryFallback, type QueryFallbackProps } from '@/components/ui/query-fallback';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Sheet, useIsSheetRoute } from '@/components/ui/sheet';

/** A whole screen or sheet whose record is not there. `header` defaults to Back and `title`. */
export function FallbackScreen({
  title,
  header,
  ...props
}: QueryFallbackProps & { title?: string; header?: ReactNode }): ReactNode {
  const isSheetRoute = useIsSheetRoute();
  const fallback = <QueryFallback {...props} />;

  return isSheetRoute ? (
    <Sheet title={title} size="compact">
      {fallback}
    </Sheet>
  ) : (
    <Screen header={header ?? <DetailHeader title={title} />}>
      <ScrollContent>{fallback}</ScrollContent>
    </Screen>
  );
}
