import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateTimeField } from '@/components/date-time/date-time-field';
import { Column, Row } from '@/components/ui/flex';
import { useNow } from '@/hooks/use-now';
import type { MeetingFormValues } from '@/lib/meetings/meeting-form-values';

export function StartFields(): ReactNode {
  const { t } = useTranslation();
  const { control, trigger } = useFormContext<MeetingFormValues>();
  const { field, fieldState } = useController({ control, name: 'startAt' });
  const now = useNow();

  // A past start shows its error at once, because the field may be out of view on submission.
  function changeStart(startAt: number): void {
    field.onChange(startAt);
    void trigger('startAt');
  }

  return (
    <Row gap="sm" align="flex-start">
      <Column fill>
        <DateTimeField
          mode="date"
          label={t('meetings.form.date')}
          value={field.value}
          minimumDate={now}
          onChange={changeStart}
        />
      </Column>
      <Column fill>
        <DateTimeField
          mode="time"
          label={t('meetings.form.start')}
          value={field.value}
          error={fieldState.error?.message}
          onChange={changeStart}
        />
      </Column>
    </Row>
  );
}
