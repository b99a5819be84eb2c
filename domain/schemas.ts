import { z } from 'zod';

import { encodeFieldError } from '@/domain/field-error';
import { isBlankText, replaceLoneSurrogates } from '@/domain/text';

const MAX_TIMESTAMP = Date.UTC(2100, 0, 1);

/** The pattern keeps an id inside one Firestore path segment and outside the reserved `__id__`. */
export const recordIdSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,199}$/);

/** Epoch milliseconds. */
export const timestampSchema = z.int().min(0).max(MAX_TIMESTAMP);

/** `maxLength` counts UTF-16 units, as the security rules do; zod's `max` counts code points. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .overwrite(replaceLoneSurrogates)
    .refine((text) => text.length <= maxLength, encodeFieldError('validation.tooLong', maxLength));
}

export function createRequiredTextSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).refine(
    (text) => !isBlankText(text),
    encodeFieldError('validation.required'),
  );
}

/** Required text on one line. A title pasted from a PDF contains the page's line breaks. */
export function createSingleLineSchema(maxLength: number): z.ZodType<string, string> {
  return z
    .string()
    .overwrite((text) => text.replace(/\s+/g, ' '))
    .pipe(createRequiredTextSchema(maxLength));
}
