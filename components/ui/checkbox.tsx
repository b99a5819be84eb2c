import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/flex';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';

interface CheckboxProps {
  label: string;
  /** Secondary text below the label. */
  description?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, description, isChecked, onChange }: CheckboxProps): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      style={styles.checkbox}
      onPress={() => onChange(!isChecked)}
    >
      <Row>
        <Icon
          name={isChecked ? 'checkbox' : 'square-outline'}
          size="lg"
          color={isChecked ? 'primary' : 'foregroundMuted'}
        />
        <Column fill>
          <Text>{label}</Text>
          {description !== undefined && <Text variant="metadata">{description}</Text>}
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: { paddingVertical: SPACING.sm },
});
