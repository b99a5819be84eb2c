import { usePreventRemove } from '@react-navigation/native';
import { useNavigation } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@/hooks/use-confirmation';
import { navigateBack } from '@/lib/navigation';

/**
 * Asks before a screen with unsaved input is left. Returns the function that closes the screen
 * after a save, without asking.
 */
export function useUnsavedFormGuard(isDirty: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isSaved = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const canLeave =
      isSaved.current ||
      (await requestConfirmation({
        title: t('common.discardTitle'),
        message: t('common.discardMessage'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.keepEditing'),
        isDestructive: true,
      }));

    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isSaved.current = true;

    // The user can close the screen while its save is pending.
    if (navigation.isFocused()) {
      navigateBack();
    }
  };
}
