import type { ReactNode, Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { OPACITIES, SIZES } from '@/constants/theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** The base of every control: a role, a full-size touch target and press feedback. */
export function Touchable({
  role = 'button',
  disabled,
  style,
  onPress,
  ...props
}: TouchableProps): ReactNode {
  return (
    <Pressable
      {...props}
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget, justifyContent: 'center' },
  pressed: { opacity: OPACITIES.pressed },
  disabled: { opacity: OPACITIES.disabled },
});
