import { areIntervalsOverlapping } from 'date-fns/areIntervalsOverlapping';
import { minutesInDay } from 'date-fns/constants';
import { z } from 'zod';

import { encodeFieldError } from '@/domain/field-error';
import { durationMinSchema, venueSchema } from '@/domain/meetings/meeting-schemas';
import type { OfficeHoursWindow } from '@/domain/office-hours/office-hours';

const MAX_WINDOW_COUNT = 30;

const minuteOfDaySchema = z.int().min(0).max(minutesInDay);

export const officeHoursWindowSchema = z
  .object({
    weekday: z.int().min(0).max(6),
    startMinute: minuteOfDaySchema,
    endMinute: minuteOfDaySchema,
    slotDurationMin: durationMinSchema,
  })
  .superRefine(({ startMinute, endMinute, slotDurationMin }, context) => {
    if (endMinute <= startMinute) {
      const message = encodeFieldError('officeHours.validation.endNotAfterStart');
      context.addIssue({ code: 'custom', path: ['endMinute'], message });
    } else if (endMinute - startMinute < slotDurationMin) {
      const message = encodeFieldError('officeHours.validation.shorterThanSlot', slotDurationMin);
      context.addIssue({ code: 'custom', path: ['endMinute'], message });
    }
  })
  .and(venueSchema);

function areWindowsOverlapping(first: OfficeHoursWindow, second: OfficeHoursWindow): boolean {
  return (
    first.weekday === second.weekday &&
    areIntervalsOverlapping(
      { start: first.startMinute, end: first.endMinute },
      { start: second.startMinute, end: second.endMinute },
    )
  );
}

export const officeHoursWindowsSchema = z
  .array(officeHoursWindowSchema)
  .max(MAX_WINDOW_COUNT, encodeFieldError('officeHours.validation.tooMany', MAX_WINDOW_COUNT))
  .superRefine((windows, context) => {
    for (const [index, window] of windows.entries()) {
      const previousWindows = windows.slice(0, index);

      if (previousWindows.some((previous) => areWindowsOverlapping(previous, window))) {
        const message = encodeFieldError('officeHours.validation.overlap');
        context.addIssue({ code: 'custom', path: [index, 'startMinute'], message });
      }
    }
  });
