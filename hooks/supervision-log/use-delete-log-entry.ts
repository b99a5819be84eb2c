import { useTranslation } from 'react-i18next';

import type { LogEntry } from '@/domain/supervision-log/log-entry';
import { useAction, type Action } from '@/hooks/use-action';
import { useCommand } from '@/hooks/use-command';
import { useConfirmation } from '@/hooks/use-confirmation';
import { assertOnline } from '@/lib/connectivity';
import { signalSuccess } from '@/lib/feedback';

export type LogEntryReference = Pick<LogEntry, 'id' | 'meetingId' | 'heldAt'>;

/** Deletes an entry after a confirmation. */
export function useDeleteLogEntry(onDeleted?: () => void): Action<LogEntryReference> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const deleteLogEntry = useCommand('deleteLogEntry');

  return useAction(async ({ id, meetingId, heldAt }: LogEntryReference) => {
    assertOnline();

    const isConfirmed = await requestConfirmation({
      title: t('supervisionLog.withdrawTitle'),
      message: meetingId
        ? t('supervisionLog.withdrawMeetingMessage', { heldAt })
        : t('supervisionLog.withdrawUnplannedMessage', { heldAt }),
      confirmLabel: t('supervisionLog.withdraw'),
      isDestructive: true,
    });

    if (isConfirmed) {
      await deleteLogEntry({ logEntryId: id });
      signalSuccess();
      onDeleted?.();
    }
  });
}
