import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { InviteCard } from '@/components/invites/invite-card';
import { Card } from '@/components/ui/card';
import { SectionFallback } from '@/components/ui/query-fallback';
import { Text } from '@/components/ui/text';
import { usePendingInvites } from '@/hooks/invites/use-pending-invites';

export function PendingInvites(): ReactNode {
  const { t } = useTranslation();
  const { status, data: invites } = usePendingInvites();

  if (!invites) {
    return <SectionFallback status={status} />;
  }

  if (invites.length === 0) {
    return (
      <Card variant="inset">
        <Text color="foregroundMuted">{t('invites.noPending')}</Text>
      </Card>
    );
  }

  return invites.map((invite) => <InviteCard key={invite.id} invite={invite} />);
}
