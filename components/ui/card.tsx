import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Touchable } from '@/components/ui/touchable';
import {
  BOX_SHADOWS,
  RADII,
  SIZES,
  SPACING,
  type ColorName,
  type SpacingName,
} from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';

const BACKGROUND_COLORS = {
  default: 'surface',
  form: 'surface',
  hero: 'surfaceTinted',
  inset: 'surfaceInset',
} satisfies Record<string, ColorName>;

interface CardProps {
  variant?: keyof typeof BACKGROUND_COLORS;
  /** The colour of a bar along the leading edge. */
  statusIndicator?: ColorName;
  gap?: SpacingName;
  padding?: SpacingName;
  style?: StyleProp<ViewStyle>;
  /** Makes the whole card one button, so it must contain no other control. */
  onPress?: () => void;
  children: ReactNode;
}

export function Card({
  variant = 'default',
  statusIndicator,
  gap = 'md',
  padding = 'lg',
  style,
  onPress,
  children,
}: CardProps): ReactNode {
  const { colors } = useTheme();

  const cardStyle = [
    styles[variant],
    {
      gap: SPACING[gap],
      padding: SPACING[padding],
      backgroundColor: colors[BACKGROUND_COLORS[variant]],
      borderColor: colors.divider,
    },
    style,
  ];

  const content = (
    <>
      {statusIndicator && (
        <View style={styles.indicatorClip}>
          <View style={[styles.indicator, { backgroundColor: colors[statusIndicator] }]} />
        </View>
      )}
      {children}
    </>
  );

  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle}>
      {content}
    </Touchable>
  ) : (
    <View style={cardStyle}>{content}</View>
  );
}

const styles = StyleSheet.create({
  default: { borderRadius: RADII.card, borderWidth: SIZES.border, boxShadow: BOX_SHADOWS.card },
  form: { borderRadius: RADII.hero, borderWidth: SIZES.border, boxShadow: BOX_SHADOWS.card },
  hero: { borderRadius: RADII.hero },
  inset: { borderRadius: RADII.control, borderWidth: SIZES.border },
  indicatorClip: {
    ...StyleSheet.absoluteFillObject,
    borderRadius: RADII.card - SIZES.border,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  indicator: { flex: 1, width: SIZES.statusIndicator },
});
