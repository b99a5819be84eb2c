import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { useServices } from '@/contexts/services-context';
import { getRevisionDeadline } from '@/domain/reviews/revision-deadline';
import { useDateFormat } from '@/hooks/use-date-format';
import { useNow } from '@/hooks/use-now';
import {
  DEADLINE_OPTIONS,
  getDeadlineOption,
  getPresetDeadline,
  type DeadlineOption,
} from '@/lib/reviews/deadline-presets';
import type { ReviewFormState } from '@/lib/reviews/review-form-state';

export function DeadlineField({ control }: { control: Control<ReviewFormState> }): ReactNode {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const { formatTimestamp } = useDateFormat();
  const now = useNow();
  const { field, fieldState } = useController({ control, name: 'revisionDeadline' });
  const { value: deadline, onChange } = field;
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectOption(option: DeadlineOption): void {
    if (option === 'custom') {
      setIsPickerOpen(true);
    } else {
      onChange(getPresetDeadline(option, now));
    }
  }

  function confirmDate(timestamp: number): void {
    setIsPickerOpen(false);
    onChange(getRevisionDeadline(timestamp));
  }

  return (
    <Field
      label={t('reviews.deadline')}
      hint={deadline === null ? undefined : formatTimestamp(deadline, 'longDateTime')}
      error={fieldState.error?.message}
    >
      <ChipGroup
        label={t('reviews.deadline')}
        options={DEADLINE_OPTIONS.map((value) => ({
          value,
          label: t(`reviews.deadlineOptions.${value}`),
        }))}
        value={deadline === null ? null : getDeadlineOption(deadline, now)}
        onChange={selectOption}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title={t('reviews.deadline')}
          value={Math.max(now, deadline ?? getPresetDeadline('oneWeek', now))}
          minimumDate={now}
          onConfirm={confirmDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
