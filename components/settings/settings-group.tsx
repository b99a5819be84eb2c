import { Fragment, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { Column, Row } from '@/components/ui/flex';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tile';
import { Touchable } from '@/components/ui/touchable';
import { SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';

export interface SettingsItemProps {
  icon: IconName;
  title: string;
  /** The current value, or what the row leads to. */
  subtitle?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onPress: () => void;
}

interface SettingsGroupProps {
  title: string;
  items: SettingsItemProps[];
}

function SettingsItem({
  icon,
  title,
  subtitle,
  isDestructive,
  isBusy,
  onPress,
}: SettingsItemProps): ReactNode {
  const { colors } = useTheme();
  const variant = isDestructive ? 'danger' : undefined;

  return (
    <Touchable aria-busy={isBusy} style={styles.item} onPress={onPress}>
      <Row>
        <IconTile icon={icon} variant={variant} />
        <Column fill>
          <Text variant="cardTitle" color={variant}>
            {title}
          </Text>
          {subtitle !== undefined && <Text variant="metadata">{subtitle}</Text>}
        </Column>
        {isBusy && <ActivityIndicator aria-hidden color={colors.foregroundMuted} />}
        {!isDestructive && <Icon name="chevron-forward" />}
      </Row>
    </Touchable>
  );
}

export function SettingsGroup({ title, items }: SettingsGroupProps): ReactNode {
  return (
    <Column gap="sm">
      <Text role="heading" variant="overline" color="primary">
        {title}
      </Text>
      <Card gap="none" padding="none">
        {items.map((item, index) => (
          <Fragment key={item.icon}>
            {index > 0 && <Divider />}
            <SettingsItem {...item} />
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  item: {
    minHeight: SIZES.settingsRow,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});
