import type { ReactNode } from 'react';

import { AdditionalLinkScreen } from '@/components/supervisions/additional-link-screen';
import { FallbackScreen } from '@/components/ui/fallback-screen';
import { useCurrentUser } from '@/contexts/session-context';
import { useSupervisions } from '@/hooks/supervisions/use-supervisions';
import { selectSupervision } from '@/lib/supervisions/select-supervision';

export default function NewSupervisionRoute(): ReactNode {
  const { role } = useCurrentUser();
  const { status, data: supervisions = [] } = useSupervisions();
  const source = selectSupervision(supervisions, null);

  return source && role === 'student' ? (
    <AdditionalLinkScreen initialSource={source} />
  ) : (
    <FallbackScreen status={status} />
  );
}
