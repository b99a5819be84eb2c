import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from '@/components/ui/text';
import { FIXED_SHAPE_MAX_FONT_SCALE, RADII, SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';

const MAX_DISPLAYED_COUNT = 99;

interface CountBadgeProps {
  count: number;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing for a count of 0. */
export function CountBadge({ count, style }: CountBadgeProps): ReactNode {
  const { colors } = useTheme();
  if (count === 0) {
    return null;
  }

  return (
    <View style={[styles.badge, { backgroundColor: colors.danger }, style]}>
      <Text
        variant="label"
        color="onPrimary"
        numberOfLines={1}
        maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: SIZES.countBadge,
    minHeight: SIZES.countBadge,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
