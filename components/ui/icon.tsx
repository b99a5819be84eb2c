import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { createTokenStyles, useColorStyle } from '@/components/ui/token-styles';
import { ICON_SIZES, type ColorName } from '@/constants/theme';

/** Loaded once at launch, so that no icon renders twice or moves its row when the font arrives. */
export const ICON_FONT = Ionicons.font;

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: keyof typeof ICON_SIZES;
  color?: ColorName;
}

export function Icon({ name, size = 'md', color = 'foregroundMuted' }: IconProps): ReactNode {
  const colorStyle = useColorStyle(color);

  return (
    <Text
      aria-hidden
      // React Native 0.81 does not apply aria-hidden to Text.
      accessible={false}
      importantForAccessibility="no"
      allowFontScaling={false}
      style={[sizeStyles[size], colorStyle]}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}

const sizeStyles = createTokenStyles(ICON_SIZES, (fontSize) => ({
  fontFamily: Ionicons.getFontFamily(),
  fontSize,
}));
