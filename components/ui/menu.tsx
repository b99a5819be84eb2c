import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Platform, Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Row } from '@/components/ui/flex';
import { Icon, type IconName } from '@/components/ui/icon';
import { IconAction } from '@/components/ui/icon-action';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { BOX_SHADOWS, RADII, SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';

export interface MenuItem {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onSelect: () => void;
}

interface MenuProps {
  isOpen: boolean;
  items: MenuItem[];
  /** The menu's distance from the top or the bottom of the window. */
  anchor: Pick<ViewStyle, 'top' | 'bottom'>;
  onClose: () => void;
}

export function Menu({ isOpen, items, anchor, onClose }: MenuProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [deferredItem, setDeferredItem] = useState<MenuItem | null>(null);

  function selectItem(item: MenuItem): void {
    onClose();

    // iOS presents no sheet, alert or picker until this modal has been dismissed.
    if (Platform.OS === 'ios') {
      setDeferredItem(item);
    } else {
      item.onSelect();
    }
  }

  function selectDeferredItem(): void {
    setDeferredItem(null);
    deferredItem?.onSelect();
  }

  return (
    <Modal
      visible={isOpen}
      aria-label={t('common.moreActions')}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      onDismiss={selectDeferredItem}
    >
      <Pressable
        role="button"
        aria-label={t('common.close')}
        style={StyleSheet.absoluteFill}
        onPress={onClose}
      />
      <View
        role="menu"
        style={[
          styles.menu,
          anchor,
          { backgroundColor: colors.surface, borderColor: colors.floatingBorder },
        ]}
      >
        {items.map((item) => (
          <Touchable
            key={item.label}
            role="menuitem"
            aria-label={item.label}
            style={styles.item}
            onPress={() => selectItem(item)}
          >
            <Row>
              <Icon name={item.icon} color={item.isDestructive ? 'danger' : 'primary'} />
              <Text variant="cardTitle" color={item.isDestructive ? 'danger' : 'foreground'}>
                {item.label}
              </Text>
            </Row>
          </Touchable>
        ))}
      </View>
    </Modal>
  );
}

/** A header's overflow button and its menu. */
export function HeaderMenu({ items }: { items: MenuItem[] }): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconAction
        icon="ellipsis-horizontal"
        label={t('common.moreActions')}
        onPress={() => setIsOpen(true)}
      />
      <Menu
        isOpen={isOpen}
        items={items}
        anchor={{ top: insets.top + SIZES.touchTarget + SPACING.md }}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  menu: {
    position: 'absolute',
    right: SPACING.xl,
    width: SIZES.menuWidth,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
    borderWidth: SIZES.border,
    boxShadow: BOX_SHADOWS.floating,
  },
  item: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
