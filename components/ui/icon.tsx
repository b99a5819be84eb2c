import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { ICON_SIZES, type ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: keyof typeof ICON_SIZES;
  color?: ColorName;
}

export function Icon({ name, size = 'md', color = 'foregroundMuted' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={ICON_SIZES[size]} color={colors[color]} />;
}
