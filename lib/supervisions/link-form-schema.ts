import { z } from 'zod';

import { encodeFieldError } from '@/domain/field-error';
import { INVITE_CODE_LENGTH } from '@/domain/invites/invite-code';
import { thesisTitleSchema } from '@/domain/supervisions/supervision-commands';

export const linkFormSchema = z.object({
  code: z
    .string()
    .length(INVITE_CODE_LENGTH, encodeFieldError('invites.codeIncomplete', INVITE_CODE_LENGTH)),
  thesisTitle: thesisTitleSchema,
  shouldCopyChapters: z.boolean(),
});

export type LinkFormValues = z.infer<typeof linkFormSchema>;
