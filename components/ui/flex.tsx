import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACING, type SpacingName } from '@/constants/theme';

interface ColumnProps extends ViewProps {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the space that its siblings leave. */
  fill?: boolean;
}

interface RowProps extends ColumnProps {
  wrap?: boolean;
}

export function Column({
  gap = 'none',
  align,
  justify,
  fill,
  style,
  ...props
}: ColumnProps): ReactNode {
  const layout = { gap: SPACING[gap], alignItems: align, justifyContent: justify };
  return <View {...props} style={[layout, fill && styles.fill, style]} />;
}

export function Row({ gap = 'md', align = 'center', wrap, style, ...props }: RowProps): ReactNode {
  return (
    <Column {...props} gap={gap} align={align} style={[styles.row, wrap && styles.wrap, style]} />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
