import { z } from 'zod';

import { agendaSchema, minutesSchema } from '@/domain/meetings/meeting-schemas';
import { recordIdSchema, timestampSchema } from '@/domain/schemas';

const MAX_REQUIRED_LOG_ENTRY_COUNT = 50;

const logEntryIdSchema = z.object({ logEntryId: recordIdSchema });

export const logCommands = {
  createLogEntry: { input: z.object({ meetingId: recordIdSchema }), result: logEntryIdSchema },
  createUnplannedLogEntry: {
    input: z.object({
      supervisionId: recordIdSchema,
      heldAt: timestampSchema,
      topic: agendaSchema,
      advice: minutesSchema.nullish(),
    }),
    result: logEntryIdSchema,
  },
  deleteLogEntry: { input: logEntryIdSchema },
  setRequiredLogEntryCount: {
    input: z.object({
      supervisionId: recordIdSchema,
      requiredLogEntryCount: z.int().min(1).max(MAX_REQUIRED_LOG_ENTRY_COUNT),
    }),
  },
};
