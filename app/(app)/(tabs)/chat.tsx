import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ThreadHeader } from '@/components/chat/thread-header';
import { ThreadListScreen } from '@/components/chat/thread-list-screen';
import { ThreadScreen } from '@/components/chat/thread-screen';
import { ThreadSwitchButton } from '@/components/chat/thread-switch-button';
import { SelectedSupervisionTab } from '@/components/supervisions/selected-supervision-tab';
import { useCurrentUser } from '@/contexts/session-context';

export default function ChatRoute(): ReactNode {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  if (role === 'lecturer') {
    return <ThreadListScreen />;
  }

  return (
    <SelectedSupervisionTab title={t('tabs.chat')}>
      {(supervision) => (
        <ThreadScreen
          supervision={supervision}
          header={
            <ThreadHeader supervision={supervision}>
              <ThreadSwitchButton supervisionId={supervision.id} />
            </ThreadHeader>
          }
        />
      )}
    </SelectedSupervisionTab>
  );
}
