import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SIZES } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';

export function Divider(): ReactNode {
  const { colors } = useTheme();
  return <View style={{ height: SIZES.border, backgroundColor: colors.divider }} />;
}
