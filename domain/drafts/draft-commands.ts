import { z } from 'zod';

import { createRequiredTextSchema, recordIdSchema } from '@/domain/schemas';

/** The name and the MIME type that the document picker reported. */
export const uploadedFileSchema = z.object({
  fileName: createRequiredTextSchema(1000),
  mimeType: z.string().nullish(),
});

export type UploadedFile = z.output<typeof uploadedFileSchema>;

export const draftCommands = {
  createDraft: {
    input: uploadedFileSchema.extend({ chapterId: recordIdSchema, draftId: recordIdSchema }),
    result: z.object({ version: z.int() }),
  },
  deleteDraft: {
    input: z.object({ draftId: recordIdSchema }),
  },
};
