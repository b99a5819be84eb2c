import { z } from 'zod';

import { DECISION_STATUSES } from '@/domain/chapters/chapter';
import { uploadedFileSchema } from '@/domain/drafts/draft-commands';
import { encodeFieldError } from '@/domain/field-error';
import { createRequiredTextSchema, recordIdSchema, timestampSchema } from '@/domain/schemas';

export const MAX_REVIEW_NOTE_COUNT = 100;
export const MAX_PAGE_NUMBER = 9999;

export const noteBodySchema = createRequiredTextSchema(4000);

export const pageNumberSchema = z
  .int(encodeFieldError('validation.invalid'))
  .min(1)
  .max(MAX_PAGE_NUMBER);

const reviewNoteSchema = z.object({
  noteId: recordIdSchema,
  body: noteBodySchema,
  isRevisionRequest: z.boolean(),
  pageNumber: pageNumberSchema.nullish(),
  attachment: uploadedFileSchema.nullish(),
});

export type ReviewNote = z.output<typeof reviewNoteSchema>;

const reviewSchema = z
  .object({
    chapterId: recordIdSchema,
    draftId: recordIdSchema.nullable(),
    notes: z.array(reviewNoteSchema).max(MAX_REVIEW_NOTE_COUNT),
    resolvedNoteIds: z.array(recordIdSchema),
    status: z.enum(DECISION_STATUSES).nullish(),
    revisionDeadline: timestampSchema.nullish(),
  })
  .refine(({ status, revisionDeadline }) => status !== 'needs_revision' || revisionDeadline, {
    path: ['revisionDeadline'],
    error: 'status=needs_revision requires a revisionDeadline',
  })
  .refine(({ draftId, notes }) => draftId !== null || notes.length === 0, {
    path: ['draftId'],
    error: 'notes require a draftId',
  })
  .refine(({ notes }) => new Set(notes.map((note) => note.noteId)).size === notes.length, {
    path: ['notes'],
    error: 'notes contains a duplicate noteId',
  })
  .refine(
    ({ status, notes, resolvedNoteIds }) => status || notes.length + resolvedNoteIds.length > 0,
    'expected at least one of status, notes and resolvedNoteIds',
  );

export const reviewCommands = {
  submitReview: {
    input: reviewSchema,
  },
  replyToNote: {
    input: z.object({ noteId: recordIdSchema, body: noteBodySchema }),
  },
  deleteNote: {
    input: z.object({ noteId: recordIdSchema }),
  },
};
