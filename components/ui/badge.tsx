import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/flex';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { RADII, SPACING, type StatusVariant } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';

/** A status always has an icon and a word as well as a colour. */
export interface StatusStyle {
  variant: StatusVariant;
  icon: IconName;
}

export function Badge({ variant, icon, label }: StatusStyle & { label: string }): ReactNode {
  const { colors } = useTheme();

  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[`${variant}Container`] }]}>
      <Icon name={icon} size="xs" color={variant} />
      <Text variant="label" color={variant}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
  },
});
