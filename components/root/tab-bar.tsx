import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';

interface TabBarProps {
  bottomInset: number;
  children: ReactNode;
}

export function TabBar({ bottomInset, children }: TabBarProps): ReactNode {
  const { colors } = useTheme();
  const setTabBarHeight = use(BottomTabBarHeightCallbackContext);

  return (
    <View
      role="tablist"
      onLayout={(event) => setTabBarHeight?.(event.nativeEvent.layout.height)}
      style={[
        styles.tabBar,
        {
          paddingBottom: Math.max(bottomInset, SPACING.sm),
          backgroundColor: colors.surface,
          borderColor: colors.divider,
        },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tabBar: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.sm,
    paddingTop: SPACING.sm,
    borderTopWidth: SIZES.border,
  },
});
