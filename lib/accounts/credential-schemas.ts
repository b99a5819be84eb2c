import { z } from 'zod';

import { encodeFieldError } from '@/domain/field-error';

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, encodeFieldError('validation.required'))
  .regex(z.regexes.unicodeEmail, encodeFieldError('validation.email'));

export const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, encodeFieldError('validation.required')),
});

export type Credentials = z.output<typeof signInSchema>;
