import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationBell } from '@/components/notifications/notification-bell';
import { SupervisionMenu } from '@/components/supervisions/supervision-menu';
import { TabHeader } from '@/components/ui/header';
import type { MenuItem } from '@/components/ui/menu';
import { useCurrentUser } from '@/contexts/session-context';
import { getGivenName } from '@/domain/accounts/person-name';
import type { Supervision } from '@/domain/supervisions/supervision';
import { useDateFormat } from '@/hooks/use-date-format';
import { useNow } from '@/hooks/use-now';

export function GreetingHeader({ supervision }: { supervision?: Supervision }): ReactNode {
  const { t } = useTranslation();
  const { fullName } = useCurrentUser();
  const { formatTimestamp } = useDateFormat();
  const now = useNow();

  const switchItem: MenuItem = {
    label: t('supervisions.switchTitle'),
    icon: 'swap-horizontal',
    onSelect: () => router.navigate('/supervisions/switch'),
  };

  return (
    <TabHeader
      title={t('dashboard.greeting', { name: getGivenName(fullName) })}
      subtitle={formatTimestamp(now, 'longDate')}
    >
      <NotificationBell />
      {supervision && <SupervisionMenu supervision={supervision} leadingItems={[switchItem]} />}
    </TabHeader>
  );
}
