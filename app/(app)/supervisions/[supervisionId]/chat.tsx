import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ThreadHeader } from '@/components/chat/thread-header';
import { ThreadScreen } from '@/components/chat/thread-screen';
import { SupervisionRoute } from '@/components/supervisions/supervision-route';
import { IconAction } from '@/components/ui/icon-action';
import { useCurrentUser } from '@/contexts/session-context';

export default function ThreadRoute(): ReactNode {
  const { t } = useTranslation();
  const { role } = useCurrentUser();

  return (
    <SupervisionRoute>
      {(supervision) => (
        <ThreadScreen
          key={supervision.id}
          supervision={supervision}
          header={
            <ThreadHeader supervision={supervision} hasBackButton>
              {role === 'lecturer' && (
                <IconAction
                  icon="school-outline"
                  label={t('chat.openDashboard')}
                  onPress={() => router.navigate(`/supervisions/${supervision.id}`)}
                />
              )}
            </ThreadHeader>
          }
        />
      )}
    </SupervisionRoute>
  );
}
