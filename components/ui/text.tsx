import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useColorStyle } from '@/components/ui/token-styles';
import { TYPOGRAPHY, type ColorName } from '@/constants/theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  /** Defaults to `foregroundMuted` for metadata and `foreground` otherwise. */
  color?: ColorName;
  align?: 'center';
}

export function Text({ variant = 'body', color, align, style, ...props }: TextProps): ReactNode {
  const defaultColor = variant === 'metadata' ? 'foregroundMuted' : 'foreground';
  const colorStyle = useColorStyle(color ?? defaultColor);

  return (
    <NativeText
      {...props}
      style={[styles.text, variantStyles[variant], colorStyle, align && styles[align], style]}
    />
  );
}

const variantStyles = StyleSheet.create(TYPOGRAPHY);

const styles = StyleSheet.create({
  // flexShrink makes text wrap inside a row.
  text: { flexShrink: 1 },
  center: { textAlign: 'center' },
});
