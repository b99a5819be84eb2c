import { Alert } from 'react-native';

import type { ConfirmationDialog } from '@/lib/services';

export const confirmationDialog: ConfirmationDialog = {
  requestConfirmation({ title, message, confirmLabel, cancelLabel, isDestructive }) {
    return new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
          {
            text: confirmLabel,
            style: isDestructive ? 'destructive' : 'default',
            onPress: () => resolve(true),
          },
        ],
        // Android's back button and a tap outside the dialog call no button's onPress.
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    });
  },
};
