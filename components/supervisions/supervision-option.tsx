import type { ReactNode } from 'react';

import { SupervisionStatusBadge } from '@/components/supervisions/supervision-status-badge';
import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/flex';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useTheme } from '@/contexts/theme-context';
import type { Supervision } from '@/domain/supervisions/supervision';

interface SupervisionOptionProps {
  supervision: Supervision;
  isSelected: boolean;
  onSelect: (supervisionId: string) => void;
}

export function SupervisionOption({
  supervision,
  isSelected,
  onSelect,
}: SupervisionOptionProps): ReactNode {
  const { colors } = useTheme();
  const { id, lecturerName, thesisTitle, status } = supervision;

  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={() => onSelect(id)}>
      <Card padding="md" style={isSelected && { borderColor: colors.primary }}>
        <Row>
          <Avatar fullName={lecturerName} />
          <Column fill gap="xs" align="flex-start">
            <Text variant="cardTitle">{lecturerName}</Text>
            <Text variant="metadata" numberOfLines={2}>
              {thesisTitle}
            </Text>
            <SupervisionStatusBadge status={status} />
          </Column>
          <Icon
            name={isSelected ? 'radio-button-on' : 'radio-button-off'}
            size="lg"
            color={isSelected ? 'primary' : 'inputBorder'}
          />
        </Row>
      </Card>
    </Touchable>
  );
}
