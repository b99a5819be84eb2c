import { z } from 'zod';

import { createSingleLineSchema, recordIdSchema } from '@/domain/schemas';
import { SUPERVISION_STATUSES } from '@/domain/supervisions/supervision';

export const thesisTitleSchema = createSingleLineSchema(200);

export const supervisionCommands = {
  renameThesis: {
    input: z.object({ supervisionId: recordIdSchema, thesisTitle: thesisTitleSchema }),
  },
  setSupervisionStatus: {
    input: z.object({ supervisionId: recordIdSchema, status: z.enum(SUPERVISION_STATUSES) }),
  },
};
