import { z } from 'zod';

import { createSingleLineSchema, recordIdSchema } from '@/domain/schemas';

export const thesisTitleSchema = createSingleLineSchema(200);

export const supervisionCommands = {
  renameThesis: {
    input: z.object({ supervisionId: recordIdSchema, thesisTitle: thesisTitleSchema }),
  },
};
