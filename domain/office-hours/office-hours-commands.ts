import { z } from 'zod';

import { profileSchema } from '@/domain/accounts/account-commands';
import { durationMinSchema, venueSchema } from '@/domain/meetings/meeting-schemas';
import { officeHoursWindowsSchema } from '@/domain/office-hours/office-hours-schemas';
import { recordIdSchema, timestampSchema } from '@/domain/schemas';

const slotSchema = z
  .object({ startAt: timestampSchema, durationMin: durationMinSchema })
  .and(venueSchema);

export const officeHoursCommands = {
  saveOfficeHours: {
    input: z.object({
      timeZone: profileSchema.shape.timeZone,
      windows: officeHoursWindowsSchema,
      /** The `updatedAt` of the record that `windows` replaces, or 0 if there is none. */
      expectedUpdatedAt: timestampSchema.nullish(),
    }),
  },
  listAvailableSlots: {
    input: z.object({
      supervisionId: recordIdSchema,
      excludedMeetingId: recordIdSchema.nullish(),
    }),
    result: z.object({ availableSlots: z.array(slotSchema) }),
  },
};
