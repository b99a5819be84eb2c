import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The space that a screen leaves for the home bar. Inside a tab, the tab bar leaves it. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  const isInsideTab = use(BottomTabBarHeightContext) !== undefined;

  return isInsideTab ? 0 : insets.bottom;
}
