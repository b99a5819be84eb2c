import { z } from 'zod';

import { encodeFieldError } from '@/domain/field-error';
import { agendaSchema, minutesSchema } from '@/domain/meetings/meeting-schemas';
import { recordIdSchema, timestampSchema } from '@/domain/schemas';

const MAX_REQUIRED_LOG_ENTRY_COUNT = 50;

export const requiredLogEntryCountSchema = z
  .int(encodeFieldError('supervisionLog.validation.requiredCount', MAX_REQUIRED_LOG_ENTRY_COUNT))
  .min(1)
  .max(MAX_REQUIRED_LOG_ENTRY_COUNT);

export const unplannedLogEntrySchema = z.object({
  heldAt: timestampSchema,
  topic: agendaSchema,
  advice: minutesSchema.nullish(),
});

const logEntryIdSchema = z.object({ logEntryId: recordIdSchema });

export const logCommands = {
  createLogEntry: { input: z.object({ meetingId: recordIdSchema }), result: logEntryIdSchema },
  createUnplannedLogEntry: {
    input: unplannedLogEntrySchema.extend({ supervisionId: recordIdSchema }),
    result: logEntryIdSchema,
  },
  deleteLogEntry: { input: logEntryIdSchema },
  setRequiredLogEntryCount: {
    input: z.object({
      supervisionId: recordIdSchema,
      requiredLogEntryCount: requiredLogEntryCountSchema,
    }),
  },
};
