import { useTranslation } from 'react-i18next';

import { useAction, type Action } from '@/hooks/use-action';
import { useCommand } from '@/hooks/use-command';
import { useConfirmation } from '@/hooks/use-confirmation';
import { assertOnline } from '@/lib/connectivity';
import { signalSuccess } from '@/lib/feedback';

/** Cancels the meeting after a confirmation. */
export function useCancelMeeting(meetingId: string): Action {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const cancelMeeting = useCommand('cancelMeeting');

  return useAction(async () => {
    assertOnline();

    const isConfirmed = await requestConfirmation({
      title: t('meetings.actions.cancelTitle'),
      message: t('meetings.actions.cancelMessage'),
      confirmLabel: t('meetings.actions.cancel'),
      cancelLabel: t('meetings.actions.keep'),
      isDestructive: true,
    });

    if (isConfirmed) {
      await cancelMeeting({ meetingId });
      signalSuccess();
    }
  });
}
