import type { ReactNode } from 'react';

import { InvitesScreen } from '@/components/invites/invites-screen';
import { FallbackScreen } from '@/components/ui/fallback-screen';
import { useCurrentUser } from '@/contexts/session-context';

export default function InvitesRoute(): ReactNode {
  const { role } = useCurrentUser();
  return role === 'lecturer' ? <InvitesScreen /> : <FallbackScreen status="forbidden" />;
}
