import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/flex';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';

interface ChipProps {
  label: string;
  icon?: IconName;
  role: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  onPress: () => void;
}

interface ChipGroupProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: { value: Value; label: string; icon?: IconName }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

export function Chip({ label, icon, role, isSelected = false, onPress }: ChipProps): ReactNode {
  const { colors } = useTheme();
  const contentColor = isSelected ? 'primary' : 'foregroundMuted';

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={[
        styles.chip,
        role === 'radio' && styles.radio,
        isSelected
          ? { borderColor: colors.primary, backgroundColor: colors.surfaceTinted }
          : { borderColor: colors.divider },
      ]}
    >
      {icon && <Icon name={icon} size="sm" color={contentColor} />}
      <Text variant="bodyStrong" color={contentColor}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A single choice among a few options. */
export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>): ReactNode {
  return (
    <Row role="radiogroup" aria-label={label} gap="sm" wrap>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.round,
    borderWidth: SIZES.border,
  },
  radio: { flexGrow: 1 },
});
