import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { TYPOGRAPHY, type ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  /** Defaults to `foregroundMuted` for metadata and `foreground` otherwise. */
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color, align, style, ...props }: TextProps): ReactNode {
  const { colors } = useTheme();
  const defaultColor = variant === 'metadata' ? 'foregroundMuted' : 'foreground';

  return (
    <NativeText
      {...props}
      style={[
        TYPOGRAPHY[variant],
        // flexShrink makes text wrap inside a row.
        { color: colors[color ?? defaultColor], textAlign: align, flexShrink: 1 },
        style,
      ]}
    />
  );
}
