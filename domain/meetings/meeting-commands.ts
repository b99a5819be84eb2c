import { z } from 'zod';

import {
  declineReasonSchema,
  meetingFieldsSchema,
  minutesSchema,
} from '@/domain/meetings/meeting-schemas';
import { recordIdSchema } from '@/domain/schemas';

const meetingVersionSchema = z.object({ meetingId: recordIdSchema, expectedVersion: z.int() });

export const meetingCommands = {
  createMeeting: {
    input: z.object({ supervisionId: recordIdSchema }).and(meetingFieldsSchema),
    result: z.object({ meetingId: z.string() }),
  },
  updateMeeting: { input: meetingVersionSchema.and(meetingFieldsSchema) },
  cancelMeeting: { input: z.object({ meetingId: recordIdSchema }) },
  approveMeeting: { input: meetingVersionSchema },
  declineMeeting: {
    input: meetingVersionSchema.extend({ declineReason: declineReasonSchema }),
  },
  saveMeetingMinutes: { input: z.object({ meetingId: recordIdSchema, minutes: minutesSchema }) },
};
