import { format } from 'date-fns/format';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/flex';
import { Text } from '@/components/ui/text';
import { SPACING, TYPOGRAPHY } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';
import type { DateTimePickerProps } from '@/lib/services';

const DATE_PATTERN = 'yyyy-MM-dd';

export function PreviewDateTimePicker({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactNode {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const [parts, setParts] = useState({
    date: format(value, DATE_PATTERN),
    time: format(value, 'HH:mm'),
  });

  return (
    <Modal transparent aria-label={title} onRequestClose={onDismiss}>
      <Column fill justify="center" style={{ padding: SPACING.xl, backgroundColor: colors.scrim }}>
        <Card variant="form">
          <Text variant="section">{title}</Text>
          <input
            type={mode}
            aria-label={title}
            value={parts[mode]}
            min={minimumDate && format(minimumDate, DATE_PATTERN)}
            max={maximumDate && format(maximumDate, DATE_PATTERN)}
            style={{ ...TYPOGRAPHY.input, padding: SPACING.md, colorScheme }}
            onChange={(event) => setParts({ ...parts, [mode]: event.target.value })}
          />
          <Row>
            <Button fill variant="outlined" label={t('common.cancel')} onPress={onDismiss} />
            <Button
              fill
              label={t('common.done')}
              disabled={parts[mode] === ''}
              onPress={() => onConfirm(Date.parse(`${parts.date}T${parts.time}`))}
            />
          </Row>
        </Card>
      </Column>
    </Modal>
  );
}
