import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CountBadge } from '@/components/ui/count-badge';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { FIXED_SHAPE_MAX_FONT_SCALE, RADII, SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';

const TAB_ICONS = {
  home: 'home',
  students: 'people',
  chapters: 'book',
  reviews: 'file-tray-full',
  meetings: 'calendar',
  chat: 'chatbubble',
  chats: 'chatbubbles',
  settings: 'settings',
} as const;

export interface TabSelection {
  routeName: string;
  isSelected: boolean;
  onSelect: (routeName: string) => void;
}

export interface TabButtonProps extends TabSelection {
  name: keyof typeof TAB_ICONS;
  badgeCount?: number;
}

export const TabButton = memo(function TabButton({
  name,
  routeName,
  isSelected,
  badgeCount = 0,
  onSelect,
}: TabButtonProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  const label = t(`tabs.${name}`);
  const icon = TAB_ICONS[name];
  const contentColor = isSelected ? 'primary' : 'foregroundMuted';

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={
        badgeCount > 0 ? t('common.labelWithNewCount', { label, newCount: badgeCount }) : label
      }
      onPress={() => onSelect(routeName)}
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
});

const styles = StyleSheet.create({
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
