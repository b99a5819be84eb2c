import { minutesInDay } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateTimeField } from '@/components/date-time/date-time-field';
import { ChipGroup } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { Column, Row } from '@/components/ui/flex';
import { useLocale } from '@/hooks/use-locale';
import { formatWeekday, ORDERED_WEEKDAYS } from '@/lib/calendar/weekdays';
import { convertMinuteToTimestamp, getMinuteOfDay } from '@/lib/office-hours/minute-of-day';
import type { WindowFormValues } from '@/lib/office-hours/windows';

// A change to any of the three fields can resolve an error on either time.
const RULES: { deps: (keyof WindowFormValues)[] } = { deps: ['startMinute', 'endMinute'] };

/** The weekday, start and end of the enclosing form. */
export function WindowTimeFields(): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { control } = useFormContext<WindowFormValues>();
  const weekday = useController({ control, name: 'weekday', rules: RULES });
  const start = useController({ control, name: 'startMinute', rules: RULES });
  const end = useController({ control, name: 'endMinute', rules: RULES });

  // An end of 00:00 is the end of the day.
  function changeEnd(timestamp: number): void {
    end.field.onChange(getMinuteOfDay(timestamp) || minutesInDay);
  }

  return (
    <>
      <Field label={t('officeHours.weekday')}>
        <ChipGroup
          label={t('officeHours.weekday')}
          options={ORDERED_WEEKDAYS.map((value) => ({
            value,
            label: formatWeekday(value, 'longWeekday', locale),
          }))}
          value={weekday.field.value}
          onChange={weekday.field.onChange}
        />
      </Field>
      <Row gap="sm" align="flex-start">
        <Column fill>
          <DateTimeField
            mode="time"
            label={t('officeHours.start')}
            value={convertMinuteToTimestamp(start.field.value)}
            error={start.fieldState.error?.message}
            onChange={(timestamp) => start.field.onChange(getMinuteOfDay(timestamp))}
          />
        </Column>
        <Column fill>
          <DateTimeField
            mode="time"
            label={t('officeHours.end')}
            value={convertMinuteToTimestamp(end.field.value)}
            error={end.fieldState.error?.message}
            onChange={changeEnd}
          />
        </Column>
      </Row>
    </>
  );
}
