import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';

interface ButtonProps {
  label: string;
  /** Replaces `label` for screen readers, where several buttons share one label. */
  accessibleLabel?: string;
  icon?: IconName;
  variant?: 'filled' | 'outlined' | 'text';
  isDestructive?: boolean;
  isBusy?: boolean;
  disabled?: boolean;
  /** Shares a row's width equally with its siblings. */
  fill?: boolean;
  onPress: () => void;
}

export function Button({
  label,
  accessibleLabel,
  icon,
  variant = 'filled',
  isDestructive,
  isBusy,
  disabled,
  fill,
  onPress,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const accentColor = isDestructive ? 'danger' : 'primary';
  const contentColor = variant === 'filled' ? 'onPrimary' : accentColor;

  return (
    <Touchable
      aria-label={accessibleLabel ?? label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.button,
        variant !== 'text' && [styles.container, { borderColor: colors[accentColor] }],
        variant === 'filled' && { backgroundColor: colors[accentColor] },
        fill && styles.fill,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {icon && !isBusy && <Icon name={icon} color={contentColor} />}
      <Text
        variant={variant === 'text' ? 'bodyStrong' : 'cardTitle'}
        color={contentColor}
        align="center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  container: {
    minHeight: SIZES.control,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    borderWidth: SIZES.border,
  },
  fill: { flex: 1 },
});
