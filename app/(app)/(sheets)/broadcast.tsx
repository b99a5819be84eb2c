import type { ReactNode } from 'react';

import { BroadcastSheet } from '@/components/broadcast/broadcast-sheet';
import { FallbackScreen } from '@/components/ui/fallback-screen';
import { useCurrentUser } from '@/contexts/session-context';
import { useSupervisions } from '@/hooks/supervisions/use-supervisions';

export default function BroadcastRoute(): ReactNode {
  const { role } = useCurrentUser();
  const { status, data: supervisions } = useSupervisions();
  if (!supervisions || role !== 'lecturer') {
    return <FallbackScreen status={status} />;
  }

  const activeSupervisions = supervisions
    .filter((supervision) => supervision.status === 'active')
    .sort((a, b) => a.studentName.localeCompare(b.studentName));

  return <BroadcastSheet supervisions={activeSupervisions} />;
}
