import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationList } from '@/components/notifications/notification-list';
import { DetailHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';

export default function NotificationsRoute(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen header={<DetailHeader title={t('notifications.title')} />}>
      <NotificationList />
    </Screen>
  );
}
