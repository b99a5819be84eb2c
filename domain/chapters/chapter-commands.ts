import { z } from 'zod';

import { createSingleLineSchema, recordIdSchema } from '@/domain/schemas';

export const chapterTitleSchema = createSingleLineSchema(100);

export const chapterCommands = {
  createChapters: {
    input: z.object({
      supervisionId: recordIdSchema,
      chapterTitles: z.array(chapterTitleSchema).min(1),
    }),
    result: z.object({ chapterIds: z.array(z.string()) }),
  },
  renameChapter: {
    input: z.object({ chapterId: recordIdSchema, title: chapterTitleSchema }),
  },
  reorderChapters: {
    input: z.object({
      supervisionId: recordIdSchema,
      chapterIds: z
        .array(recordIdSchema)
        .refine((ids) => new Set(ids).size === ids.length, 'chapterIds contains a duplicate'),
    }),
  },
  deleteChapter: {
    input: z.object({ chapterId: recordIdSchema }),
  },
};
