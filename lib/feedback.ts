import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export type ToastVariant = 'success' | 'danger' | 'info';

interface ToastOptions {
  variant: ToastVariant;
  message: string;
  title?: string;
  onPress?: () => void;
}

const VISIBILITY_MS: Record<ToastVariant, number> = { success: 2500, info: 4500, danger: 7000 };

export function showToast({ variant, message, title, onPress }: ToastOptions): void {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: variant,
    text1: title,
    text2: message,
    visibilityTime: VISIBILITY_MS[variant],
    onPress: () => {
      Toast.hide();
      onPress?.();
    },
  });
}

/** Confirms an action with a light haptic and, if the screen does not show the result, a toast. */
export function signalSuccess(message?: string): void {
  void impactAsync(ImpactFeedbackStyle.Light);

  if (message) {
    showToast({ variant: 'success', message });
  }
}
