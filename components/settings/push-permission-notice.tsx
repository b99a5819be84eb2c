import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useIsPushPermissionDenied } from '@/hooks/settings/use-is-push-permission-denied';
import { useAction } from '@/hooks/use-action';

/** Renders nothing unless the notification permission is denied. */
export function PushPermissionNotice(): ReactNode {
  const { t } = useTranslation();
  const isDenied = useIsPushPermissionDenied();
  const openSystemSettings = useAction(openSettings);

  return (
    isDenied && (
      <Notice
        variant="warning"
        icon="notifications-off"
        title={t('settings.pushDenied.title')}
        message={t('settings.pushDenied.message')}
      >
        <Button
          variant="text"
          label={t('settings.pushDenied.openSettings')}
          onPress={openSystemSettings.runAction}
        />
      </Notice>
    )
  );
}
