import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconAction } from '@/components/ui/icon-action';
import { useUnreadCountsByThread } from '@/hooks/chat/use-unread-message-count';
import { useSelectedSupervision, useSupervisions } from '@/hooks/supervisions/use-supervisions';

/** Selects a student's other active supervision. Renders nothing if there is none. */
export function ThreadSwitchButton({ supervisionId }: { supervisionId: string }): ReactNode {
  const { t } = useTranslation();
  const { setSelectedId } = useSelectedSupervision();
  const unreadCounts = useUnreadCountsByThread();
  const target = useSupervisions().data?.find(
    ({ id, status }) => status === 'active' && id !== supervisionId,
  );

  return (
    target && (
      <IconAction
        icon="swap-horizontal"
        label={t('chat.switchThread', { lecturerName: target.lecturerName })}
        unreadCount={unreadCounts.get(target.id)}
        onPress={() => setSelectedId(target.id)}
      />
    )
  );
}
