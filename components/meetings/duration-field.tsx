import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { TextInput } from '@/components/ui/text-input';
import { MAX_DURATION_MIN, MIN_DURATION_MIN } from '@/domain/meetings/meeting-schemas';
import { useMeetingFormat } from '@/hooks/meetings/use-meeting-format';

const PRESET_DURATIONS_MIN = [15, 30, 60];
const DURATION_LIMITS = { min: MIN_DURATION_MIN, max: MAX_DURATION_MIN };

type FieldName = 'durationMin' | 'slotDurationMin';
type DurationOption = number | 'custom';

/** A number of minutes in the enclosing form: a preset, or any typed value. */
export function DurationField({ name, label }: { name: FieldName; label: string }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useMeetingFormat();
  const { field, fieldState } = useController<Record<FieldName, number>>({ name });
  const { ref, value, onChange } = field;
  const [typedText, setTypedText] = useState<string | null>(null);

  // Choosing a slot sets `value` from outside, which supersedes the typed text.
  const isTyped = typedText !== null && Object.is(Number(typedText), value);
  const isCustom = isTyped || !PRESET_DURATIONS_MIN.includes(value);

  function selectOption(option: DurationOption): void {
    if (option !== 'custom') {
      setTypedText(null);
      onChange(option);
    } else if (!isCustom) {
      setTypedText(String(value));
    }
  }

  function changeText(text: string): void {
    setTypedText(text);
    onChange(Number(text));
  }

  return (
    <Field
      label={label}
      hint={isCustom ? t('meetings.form.customDurationHint', DURATION_LIMITS) : undefined}
      error={fieldState.error?.message}
    >
      <ChipGroup<DurationOption>
        label={label}
        options={[
          ...PRESET_DURATIONS_MIN.map((preset) => ({
            value: preset,
            label: formatDuration(preset),
          })),
          { value: 'custom', label: t('meetings.form.customDuration') },
        ]}
        value={isCustom ? 'custom' : value}
        onChange={selectOption}
      />
      {isCustom && (
        <TextInput
          ref={ref}
          label={t('meetings.form.customDurationLabel')}
          value={isTyped ? typedText : String(value)}
          inputMode="numeric"
          returnKeyType="done"
          autoFocus={isTyped}
          selectTextOnFocus
          isInvalid={fieldState.invalid}
          onChangeText={changeText}
        />
      )}
    </Field>
  );
}
