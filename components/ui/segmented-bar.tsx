import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/flex';
import { RADII, SIZES, type ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';

/** Above this count, wide gaps would take more of a narrow screen than the segments do. */
const MAX_WIDE_GAP_SEGMENT_COUNT = 16;

interface SegmentedBarProps {
  /** Describes the bar for screen readers. */
  label: string;
  /** A null segment is hollow. An empty array renders one hollow segment. */
  segments: (ColorName | null)[];
}

export function SegmentedBar({ label, segments }: SegmentedBarProps): ReactNode {
  const { colors } = useTheme();
  const visibleSegments = segments.length > 0 ? segments : [null];
  const gap = segments.length > MAX_WIDE_GAP_SEGMENT_COUNT ? 'xxs' : 'xs';

  return (
    <Row accessible role="img" aria-label={label} gap={gap}>
      {visibleSegments.map((color, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            color
              ? { backgroundColor: colors[color] }
              : { borderWidth: SIZES.border, borderColor: colors.inputBorder },
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: SIZES.progressBar, borderRadius: RADII.round },
});
