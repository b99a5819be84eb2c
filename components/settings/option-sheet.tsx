import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/flex';
import { Icon } from '@/components/ui/icon';
import { ErrorNotice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';
import { useAction } from '@/hooks/use-action';
import { useUnsavedFormGuard } from '@/hooks/use-unsaved-form-guard';
import { signalSuccess } from '@/lib/feedback';

interface OptionRowProps {
  label: string;
  isSelected: boolean;
  isBusy: boolean;
  onPress: () => void;
}

interface OptionSheetProps<Value> {
  title: string;
  message: string;
  options: readonly Value[];
  value: Value;
  getLabel: (option: Value) => string;
  onSave: (option: Value) => Promise<unknown>;
}

function OptionRow({ label, isSelected, isBusy, onPress }: OptionRowProps): ReactNode {
  const { colors } = useTheme();

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      aria-busy={isBusy}
      style={[styles.option, isSelected && { backgroundColor: colors.surfaceTinted }]}
      onPress={onPress}
    >
      <Row justify="space-between">
        <Text variant="cardTitle">{label}</Text>
        {isBusy ? (
          <ActivityIndicator aria-hidden color={colors.primary} />
        ) : (
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size="lg"
            color={isSelected ? 'primary' : 'inputBorder'}
          />
        )}
      </Row>
    </Touchable>
  );
}

/** A single choice that is saved on a tap. The sheet closes when `onSave` succeeds. */
export function OptionSheet<Value extends string | number>({
  title,
  message,
  options,
  value,
  getLabel,
  onSave,
}: OptionSheetProps<Value>): ReactNode {
  const [submittedOption, setSubmittedOption] = useState(value);
  const closeSheet = useUnsavedFormGuard(false);

  const submission = useAction(
    async (option: Value) => {
      setSubmittedOption(option);

      if (option !== value) {
        await onSave(option);
        signalSuccess();
      }
      closeSheet();
    },
    { errorDisplay: 'inline' },
  );

  return (
    <Sheet title={title} size="compact" footer={<ErrorNotice message={submission.errorMessage} />}>
      <Text color="foregroundMuted">{message}</Text>
      <Column role="radiogroup" aria-label={title}>
        {options.map((option) => (
          <OptionRow
            key={option}
            label={getLabel(option)}
            isSelected={option === value}
            isBusy={submission.isPending && option === submittedOption}
            onPress={() => submission.runAction(option)}
          />
        ))}
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: { minHeight: SIZES.control, padding: SPACING.md, borderRadius: RADII.control },
});
