import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EntryDot } from '@/components/calendar/entry-dot';
import { Row } from '@/components/ui/flex';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { ENTRY_TYPES } from '@/lib/calendar/calendar-entries';

export function EntryLegend(): ReactNode {
  const { t } = useTranslation();

  return (
    <Row aria-hidden justify="center" wrap style={styles.legend}>
      {ENTRY_TYPES.map((type) => (
        <Row key={type} gap="xs">
          <EntryDot type={type} />
          <Text variant="label" color="foregroundMuted">
            {type === 'deadline' ? t('meetings.calendar.deadline') : t(`meetings.status.${type}`)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { rowGap: SPACING.xs },
});
