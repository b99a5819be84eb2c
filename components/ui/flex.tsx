import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';

import { createTokenStyles } from '@/components/ui/token-styles';
import { SPACING, type SpacingName } from '@/constants/theme';

interface FlexLayout {
  gap?: SpacingName;
  align?: keyof typeof alignStyles;
  justify?: keyof typeof justifyStyles;
  /** Takes the space that its siblings leave. */
  fill?: boolean;
}

type ColumnProps = FlexLayout & ViewProps;

interface RowProps extends ColumnProps {
  wrap?: boolean;
}

function getLayoutStyle({ gap, align, justify, fill }: FlexLayout): StyleProp<ViewStyle> {
  return [
    gap && gapStyles[gap],
    align && alignStyles[align],
    justify && justifyStyles[justify],
    fill && styles.fill,
  ];
}

export function Column({ gap, align, justify, fill, style, ...props }: ColumnProps): ReactNode {
  return <View {...props} style={[getLayoutStyle({ gap, align, justify, fill }), style]} />;
}

export function Row({
  gap = 'md',
  align = 'center',
  justify,
  fill,
  wrap,
  style,
  ...props
}: RowProps): ReactNode {
  const layoutStyle = getLayoutStyle({ gap, align, justify, fill });
  return <View {...props} style={[styles.row, wrap && styles.wrap, layoutStyle, style]} />;
}

const gapStyles = createTokenStyles(SPACING, (gap) => ({ gap }));

const alignStyles = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  'flex-end': { alignItems: 'flex-end' },
  center: { alignItems: 'center' },
  baseline: { alignItems: 'baseline' },
  stretch: { alignItems: 'stretch' },
});

const justifyStyles = StyleSheet.create({
  'flex-end': { justifyContent: 'flex-end' },
  center: { justifyContent: 'center' },
  'space-between': { justifyContent: 'space-between' },
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
