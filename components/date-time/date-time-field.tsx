import { isSameYear } from 'date-fns/isSameYear';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Field, type FieldProps } from '@/components/ui/field';
import { Row } from '@/components/ui/flex';
import { Icon } from '@/components/ui/icon';
import { InputFrame } from '@/components/ui/input-frame';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';
import { useServices } from '@/contexts/services-context';
import { useDateFormat } from '@/hooks/use-date-format';
import { useNow } from '@/hooks/use-now';
import type { DateTimePickerProps } from '@/lib/services';

interface DateTimeFieldProps
  extends FieldProps, Pick<DateTimePickerProps, 'mode' | 'value' | 'minimumDate' | 'maximumDate'> {
  onChange: (value: number) => void;
}

export function DateTimeField({
  label,
  hint,
  error,
  onChange,
  ...pickerProps
}: DateTimeFieldProps): ReactNode {
  const { DateTimePicker } = useServices();
  const { formatTimestamp } = useDateFormat();
  const [isOpen, setIsOpen] = useState(false);
  const now = useNow();

  const isDate = pickerProps.mode === 'date';
  const dateStyle = isSameYear(pickerProps.value, now) ? 'weekdayDate' : 'dateYear';
  const formattedValue = formatTimestamp(pickerProps.value, isDate ? dateStyle : 'time');

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function confirmValue(value: number): void {
    setIsOpen(false);
    onChange(value);
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <Touchable aria-label={`${label}, ${formattedValue}`} onPress={openPicker}>
        <InputFrame isFocused={isOpen} isInvalid={error !== undefined}>
          <Row fill gap="xs" justify="space-between" style={styles.content}>
            <Text variant="input">{formattedValue}</Text>
            <Icon name={isDate ? 'calendar-outline' : 'time-outline'} />
          </Row>
        </InputFrame>
      </Touchable>
      {isOpen && (
        <DateTimePicker
          {...pickerProps}
          title={label}
          onConfirm={confirmValue}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.md },
});
