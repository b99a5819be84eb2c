import type { ReactNode } from 'react';
import { Image } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';

export function LogoMark({ size, color }: { size: number; color: ColorName }): ReactNode {
  const { colors } = useTheme();

  return (
    <Image
      aria-hidden
      source={require('@/assets/images/logo-mark.png')}
      tintColor={colors[color]}
      style={{ width: size, height: size }}
    />
  );
}
