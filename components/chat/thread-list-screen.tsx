import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ThreadList } from '@/components/chat/thread-list';
import { NotificationBell } from '@/components/notifications/notification-bell';
import { FallbackScreen } from '@/components/ui/fallback-screen';
import { TabHeader } from '@/components/ui/header';
import { IconAction } from '@/components/ui/icon-action';
import { Screen } from '@/components/ui/screen';
import { useSupervisions } from '@/hooks/supervisions/use-supervisions';

export function ThreadListScreen(): ReactNode {
  const { t } = useTranslation();
  const { status, data: supervisions } = useSupervisions();

  const header = (
    <TabHeader title={t('tabs.chats')}>
      {supervisions?.some((supervision) => supervision.status === 'active') && (
        <IconAction
          icon="megaphone-outline"
          label={t('broadcast.title')}
          onPress={() => router.navigate('/broadcast')}
        />
      )}
      <NotificationBell />
    </TabHeader>
  );

  return supervisions ? (
    <Screen header={header}>
      <ThreadList supervisions={supervisions} />
    </Screen>
  ) : (
    <FallbackScreen status={status} header={header} />
  );
}
