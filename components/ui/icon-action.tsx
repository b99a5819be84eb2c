import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { CountBadge } from '@/components/ui/count-badge';
import { Icon, type IconName } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { SPACING, type ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';

interface IconActionProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  unreadCount?: number;
  isBusy?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** A button that shows only an icon. */
export function IconAction({
  icon,
  label,
  color = 'foreground',
  unreadCount = 0,
  isBusy,
  disabled,
  onPress,
}: IconActionProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={
        unreadCount > 0 ? t('common.labelWithNewCount', { label, newCount: unreadCount }) : label
      }
      aria-busy={isBusy}
      disabled={disabled}
      onPress={onPress}
      style={styles.action}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon name={icon} size="lg" color={color} />
      )}
      <CountBadge count={unreadCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: { alignItems: 'center' },
  badge: { position: 'absolute', top: SPACING.xs, right: SPACING.xxs },
});
