import { z } from 'zod';

import { encodeFieldError } from '@/domain/field-error';
import { MEETING_MODES } from '@/domain/meetings/meeting';
import {
  createRequiredTextSchema,
  createSingleLineSchema,
  createTextSchema,
  timestampSchema,
} from '@/domain/schemas';

export const MIN_DURATION_MIN = 15;
export const MAX_DURATION_MIN = 180;

const HTTPS_LINK = /^https:\/\/[^\s/?#.:@]\S*$/;

export const durationMinSchema = z
  .int(encodeFieldError('meetings.validation.durationNotWhole'))
  .min(MIN_DURATION_MIN, encodeFieldError('meetings.validation.durationTooShort', MIN_DURATION_MIN))
  .max(MAX_DURATION_MIN, encodeFieldError('meetings.validation.durationTooLong', MAX_DURATION_MIN));

export const agendaSchema = createRequiredTextSchema(1000);

export const declineReasonSchema = createRequiredTextSchema(1000);

export const minutesSchema = createTextSchema(4000);

const modeSchema = z.enum(MEETING_MODES, encodeFieldError('validation.chooseOne'));

// Android matches a link's scheme case-sensitively, so it is stored in lower case.
const videoLinkSchema = createTextSchema(2000)
  .overwrite((link) => link.replace(/^https:/i, 'https:'))
  .regex(HTTPS_LINK, encodeFieldError('meetings.validation.videoLinkInvalid'));

/** Requires the field that `mode` needs, and sets the other to null whatever it holds. */
export const venueSchema = z
  .object({ mode: modeSchema, location: z.string().nullish(), videoLink: z.string().nullish() })
  .transform(({ mode, location, videoLink }) => ({
    mode,
    location: mode === 'in_person' ? (location ?? '') : null,
    videoLink: mode === 'virtual' ? (videoLink ?? '') : null,
  }))
  .pipe(
    z.object({
      mode: modeSchema,
      location: createSingleLineSchema(200).nullable(),
      videoLink: videoLinkSchema.nullable(),
    }),
  );

export const meetingFieldsSchema = z
  .object({ startAt: timestampSchema, durationMin: durationMinSchema, agenda: agendaSchema })
  .and(venueSchema);
