import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { z } from 'zod';

import { encodeFieldError } from '@/domain/field-error';
import type { MeetingFields, MeetingVenue } from '@/domain/meetings/meeting';
import { meetingFieldsSchema, type venueSchema } from '@/domain/meetings/meeting-schemas';

const DEFAULT_START_HOUR = 10;

export const DEFAULT_DURATION_MIN = 30;

const futureStartSchema = z
  .number()
  .refine((startAt) => startAt > Date.now(), encodeFieldError('errors.command.time_in_past'));

export const meetingFormSchema = meetingFieldsSchema.and(z.object({ startAt: futureStartSchema }));

export type MeetingFormValues = z.input<typeof meetingFormSchema>;
export type VenueFormValues = z.input<typeof venueSchema>;

export function getVenueFormValues(venue?: MeetingVenue): VenueFormValues {
  return {
    mode: venue?.mode ?? 'in_person',
    location: venue?.location ?? '',
    videoLink: venue?.videoLink ?? '',
  };
}

/** The values of `meeting`, or those of a new meeting tomorrow morning. */
export function getMeetingFormValues(
  meeting: MeetingFields | undefined,
  now: number,
): MeetingFormValues {
  const tomorrow = startOfDay(addDays(now, 1));

  return {
    startAt: meeting?.startAt ?? setHours(tomorrow, DEFAULT_START_HOUR).getTime(),
    durationMin: meeting?.durationMin ?? DEFAULT_DURATION_MIN,
    agenda: meeting?.agenda ?? '',
    ...getVenueFormValues(meeting),
  };
}
