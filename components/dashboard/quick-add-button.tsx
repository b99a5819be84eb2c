import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Menu, type MenuItem } from '@/components/ui/menu';
import { Touchable } from '@/components/ui/touchable';
import { BOX_SHADOWS, RADII, SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';

const BUTTON_SIZE = SIZES.touchTarget + SPACING.md;
const BOTTOM_OFFSET = SPACING.lg;

/** Floats above the tab bar. The scrolling content behind it must end with `QuickAddSpacer`. */
export function QuickAddButton({ supervisionId }: { supervisionId: string }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const tabBarHeight = useBottomTabBarHeight();
  const [isOpen, setIsOpen] = useState(false);

  const items: MenuItem[] = [
    {
      label: t('dashboard.uploadDraft'),
      icon: 'cloud-upload-outline',
      onSelect: () => router.navigate(`/supervisions/${supervisionId}/drafts/new`),
    },
    {
      label: t('meetings.book'),
      icon: 'calendar-outline',
      onSelect: () => router.navigate(`/supervisions/${supervisionId}/meetings/new`),
    },
  ];

  return (
    <>
      <Touchable
        aria-label={t('dashboard.quickAdd')}
        aria-expanded={isOpen}
        style={[styles.button, { backgroundColor: colors.primary }]}
        onPress={() => setIsOpen(true)}
      >
        <Icon name={isOpen ? 'close' : 'add'} size="xl" color="onPrimary" />
      </Touchable>
      <Menu
        isOpen={isOpen}
        items={items}
        anchor={{ bottom: tabBarHeight + BOTTOM_OFFSET + BUTTON_SIZE + SPACING.sm }}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

export function QuickAddSpacer(): ReactNode {
  return <View style={styles.spacer} />;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SPACING.xl,
    bottom: BOTTOM_OFFSET,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    borderRadius: RADII.round,
    boxShadow: BOX_SHADOWS.floating,
  },
  spacer: { height: BUTTON_SIZE },
});
