import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { ICON_SIZES, type ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';

/** Loaded once at launch, so that no icon renders twice or moves its row when the font arrives. */
export const ICON_FONT = Ionicons.font;

const FONT_FAMILY = Ionicons.getFontFamily();

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: keyof typeof ICON_SIZES;
  color?: ColorName;
}

export function Icon({ name, size = 'md', color = 'foregroundMuted' }: IconProps): ReactNode {
  const { colors } = useTheme();

  return (
    <Text
      aria-hidden
      // React Native 0.81 does not apply aria-hidden to Text.
      accessible={false}
      importantForAccessibility="no"
      allowFontScaling={false}
      style={{ fontFamily: FONT_FAMILY, fontSize: ICON_SIZES[size], color: colors[color] }}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}
