import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View, type DimensionValue } from 'react-native';

import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/flex';
import { DURATIONS_MS, OPACITIES, RADII, SPACING, TILE_SIZES } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';

const PULSE_PERIOD_MS = 4 * DURATIONS_MS.slow;

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
}

/** Pulses its blocks, and tells screen readers that content is loading. */
export function Skeleton({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { isMotionReduced } = useTheme();
  const [phase] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const pulse = Animated.loop(
      Animated.timing(phase, { toValue: 1, duration: PULSE_PERIOD_MS, useNativeDriver: true }),
    );
    if (!isMotionReduced) {
      pulse.start();
    }
    return () => pulse.stop();
  }, [isMotionReduced, phase]);

  const opacity = phase.interpolate({
    inputRange: [0, 0.5, 1],
    outputRange: [1, OPACITIES.disabled, 1],
  });

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, { opacity }]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({
  width = '100%',
  height = SPACING.md,
}: SkeletonBlockProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={{ width, height, borderRadius: RADII.control, backgroundColor: colors.divider }} />
  );
}

/** Cards with a tile and two lines, for use inside `Skeleton`. */
export function SkeletonRows({ rowCount = 4 }: { rowCount?: number }): ReactNode {
  return Array.from({ length: rowCount }, (_, index) => (
    <Card key={index}>
      <Row>
        <SkeletonBlock width={TILE_SIZES.md} height={TILE_SIZES.md} />
        <Column fill gap="sm">
          <SkeletonBlock width="70%" />
          <SkeletonBlock width="45%" />
        </Column>
      </Row>
    </Card>
  ));
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.md },
});
