import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { FallbackScreen } from '@/components/ui/fallback-screen';
import { useCurrentUser } from '@/contexts/session-context';
import type { Role } from '@/domain/accounts/user';
import type { Supervision } from '@/domain/supervisions/supervision';
import { useSupervision } from '@/hooks/supervisions/use-supervisions';

interface SupervisionRouteProps {
  /** The route is unavailable to the other role. */
  requiredRole?: Role;
  children: (supervision: Supervision) => ReactNode;
}

/** Resolves the route's `supervisionId`, and shows a fallback until it is found. */
export function SupervisionRoute({ requiredRole, children }: SupervisionRouteProps): ReactNode {
  const { supervisionId } = useLocalSearchParams<{ supervisionId: string }>();
  const { role } = useCurrentUser();
  const { status, data: supervision } = useSupervision(supervisionId);

  if (requiredRole && requiredRole !== role) {
    return <FallbackScreen status="forbidden" />;
  }

  return supervision ? children(supervision) : <FallbackScreen status={status} />;
}
