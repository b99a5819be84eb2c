import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/flex';
import type { IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tile';
import { SPACING, type StatusVariant } from '@/constants/theme';

interface PlaceholderProps {
  icon: IconName;
  variant?: StatusVariant;
  title: string;
  message: string;
  /** The next action. */
  children?: ReactNode;
}

/** Replaces content that is empty, unavailable or failed to load. */
export function Placeholder({
  icon,
  variant,
  title,
  message,
  children,
}: PlaceholderProps): ReactNode {
  return (
    <Card variant="form" padding="xxl" gap="xs">
      <Column gap="sm" align="center" style={styles.text}>
        <IconTile icon={icon} size="lg" variant={variant} />
        <Text role="heading" variant="section" align="center" style={styles.title}>
          {title}
        </Text>
        <Text color="foregroundMuted" align="center">
          {message}
        </Text>
      </Column>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { paddingBottom: SPACING.sm },
  title: { paddingTop: SPACING.xs },
});
