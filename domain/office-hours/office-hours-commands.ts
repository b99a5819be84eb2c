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
    input: z.object({ timeZone: profileSchema.shape.timeZone, windows: officeHoursWindowsSchema }),
  },
  listAvailableSlots: {
    input: z.object({
      supervisionId: recordIdSchema,
      excludedMeetingId: recordIdSchema.nullish(),
    }),
    result: z.object({ availableSlots: z.array(slotSchema) }),
  },
};
