import { z } from 'zod';

import { ROLES } from '@/domain/accounts/user';
import { encodeFieldError } from '@/domain/field-error';
import { createRequiredTextSchema, createSingleLineSchema } from '@/domain/schemas';
import { LOCALES } from '@/locales/locale';

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const profileSchema = z.object({
  fullName: createSingleLineSchema(100),
  role: z.enum(ROLES, encodeFieldError('validation.chooseOne')),
  idNumber: createRequiredTextSchema(40),
  locale: z.enum(LOCALES),
  timeZone: z.string().refine(isTimeZone, 'expected an IANA time zone'),
});

export const accountCommands = {
  createProfile: { input: profileSchema },
};
