import { minutesInHour } from 'date-fns/constants';
import type { z } from 'zod';

import type { OfficeHoursWindow } from '@/domain/office-hours/office-hours';
import {
  officeHoursWindowsSchema,
  type officeHoursWindowSchema,
} from '@/domain/office-hours/office-hours-schemas';
import { FIRST_WEEKDAY, ORDERED_WEEKDAYS } from '@/lib/calendar/weekdays';
import { DEFAULT_DURATION_MIN, getVenueFormValues } from '@/lib/meetings/meeting-form-values';

const DEFAULT_START_MINUTE = 9 * minutesInHour;
const DEFAULT_END_MINUTE = 12 * minutesInHour;

export type WindowFormValues = z.input<typeof officeHoursWindowSchema>;

/** Is unique among a lecturer's windows, because they cannot overlap. */
export function getWindowKey({ weekday, startMinute }: OfficeHoursWindow): string {
  return `${weekday}-${startMinute}`;
}

export function sortWindows(windows: OfficeHoursWindow[]): OfficeHoursWindow[] {
  return [...windows].sort(
    (a, b) =>
      ORDERED_WEEKDAYS.indexOf(a.weekday) - ORDERED_WEEKDAYS.indexOf(b.weekday) ||
      a.startMinute - b.startMinute,
  );
}

export function getWindowFormValues(window?: OfficeHoursWindow): WindowFormValues {
  return {
    weekday: window?.weekday ?? FIRST_WEEKDAY,
    startMinute: window?.startMinute ?? DEFAULT_START_MINUTE,
    endMinute: window?.endMinute ?? DEFAULT_END_MINUTE,
    slotDurationMin: window?.slotDurationMin ?? DEFAULT_DURATION_MIN,
    ...getVenueFormValues(window),
  };
}

/** A copy of the last saved window on the first weekday that has none. */
export function getNewWindowFormValues(windows: OfficeHoursWindow[]): WindowFormValues {
  const unusedWeekday = ORDERED_WEEKDAYS.find((weekday) =>
    windows.every((window) => window.weekday !== weekday),
  );

  return { ...getWindowFormValues(windows.at(-1)), weekday: unusedWeekday ?? FIRST_WEEKDAY };
}

/** Returns the field error of valid windows that overlap or are too many. */
export function findWindowListError(windows: OfficeHoursWindow[]): string | undefined {
  return officeHoursWindowsSchema.safeParse(windows).error?.issues[0]?.message;
}
