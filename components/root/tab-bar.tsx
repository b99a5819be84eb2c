import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CountBadge } from '@/components/ui/count-badge';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { FIXED_SHAPE_MAX_FONT_SCALE, RADII, SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';

export interface TabDefinition {
  routeName: string;
  label: string;
  icon:
    | 'home'
    | 'people'
    | 'book'
    | 'file-tray-full'
    | 'calendar'
    | 'chatbubble'
    | 'chatbubbles'
    | 'settings';
  badgeCount?: number;
}

interface TabButtonProps {
  tab: TabDefinition;
  isSelected: boolean;
  onSelect: (routeName: string) => void;
}

function TabButton({ tab, isSelected, onSelect }: TabButtonProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { label, icon, badgeCount = 0 } = tab;
  const contentColor = isSelected ? 'primary' : 'foregroundMuted';

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={
        badgeCount > 0 ? t('common.labelWithNewCount', { label, newCount: badgeCount }) : label
      }
      onPress={() => onSelect(tab.routeName)}
      style={[styles.tab, isSelected && { backgroundColor: colors.surfaceTinted }]}
    >
      <Icon name={isSelected ? icon : `${icon}-outline`} size="lg" color={contentColor} />
      <Text
        variant="label"
        color={contentColor}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}
      >
        {label}
      </Text>
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

export function TabBar({
  tabs,
  state,
  navigation,
  insets,
}: BottomTabBarProps & { tabs: TabDefinition[] }): ReactNode {
  const { colors } = useTheme();
  const setTabBarHeight = use(BottomTabBarHeightCallbackContext);
  const selectedRouteName = state.routes[state.index]?.name;

  return (
    <View
      role="tablist"
      onLayout={(event) => setTabBarHeight?.(event.nativeEvent.layout.height)}
      style={[
        styles.tabBar,
        {
          paddingBottom: Math.max(insets.bottom, SPACING.sm),
          backgroundColor: colors.surface,
          borderColor: colors.divider,
        },
      ]}
    >
      {tabs.map((tab) => (
        <TabButton
          key={tab.routeName}
          tab={tab}
          isSelected={tab.routeName === selectedRouteName}
          onSelect={navigation.navigate}
        />
      ))}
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
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    // Almost a fifth, so that a long label can still take space on a narrow phone.
    minWidth: '19%',
    alignItems: 'center',
    gap: SPACING.xxs,
    minHeight: SIZES.control,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
  },
  badge: { position: 'absolute', top: 0, left: '50%', marginLeft: SPACING.xs },
});
