import { useIsMutating, type MutationKey } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useAction, type Action } from '@/hooks/use-action';
import { useConfirmation } from '@/hooks/use-confirmation';
import { assertOnline } from '@/lib/connectivity';
import { signalSuccess } from '@/lib/feedback';
import { navigateBack } from '@/lib/navigation';

interface DeletionOptions {
  recordId: string;
  title: string;
  message: string;
  successMessage: string;
  deleteRecord: () => Promise<void>;
}

function getMutationKey(recordId: string): MutationKey {
  return ['deleteRecord', recordId];
}

/** Asks for confirmation, deletes the record that the screen shows, and closes the screen. */
export function useScreenRecordDeletion({
  recordId,
  title,
  message,
  successMessage,
  deleteRecord,
}: DeletionOptions): Action {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();

  async function confirmAndDelete(): Promise<void> {
    assertOnline();

    const confirmLabel = t('common.delete');
    if (!(await requestConfirmation({ title, message, confirmLabel, isDestructive: true }))) {
      return;
    }

    await deleteRecord();
    signalSuccess(successMessage);

    if (navigation.isFocused()) {
      navigateBack();
    }
  }

  return useAction(confirmAndDelete, { mutationKey: getMutationKey(recordId) });
}

/** The listener can drop the record before its screen closes, which must not read as unavailable. */
export function useIsDeleting(recordId: string): boolean {
  return useIsMutating({ mutationKey: getMutationKey(recordId) }) > 0;
}
