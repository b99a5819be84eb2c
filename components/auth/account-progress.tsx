import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Column } from '@/components/ui/flex';
import { Text } from '@/components/ui/text';
import { useTheme } from '@/contexts/theme-context';

export function AccountProgress({ label }: { label: string }): ReactNode {
  const { colors } = useTheme();

  return (
    <Column accessible role="progressbar" aria-label={label} gap="lg" align="center">
      <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      <Text variant="section" align="center">
        {label}
      </Text>
    </Column>
  );
}
