import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/flex';
import type { IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tile';

const MIN_WIDTH = 150;

interface ShortcutCardProps {
  icon: IconName;
  title: string;
  subtitle: string;
  onPress: () => void;
}

/** Inside a wrapping `Row`, two share a line where they fit. */
export function ShortcutCard({ icon, title, subtitle, onPress }: ShortcutCardProps): ReactNode {
  const { fontScale } = useWindowDimensions();

  return (
    <Card
      padding="md"
      style={[styles.card, { flexBasis: MIN_WIDTH * fontScale }]}
      onPress={onPress}
    >
      <Row>
        <IconTile icon={icon} />
        <Column fill>
          <Text variant="cardTitle">{title}</Text>
          <Text variant="metadata">{subtitle}</Text>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1 },
});
