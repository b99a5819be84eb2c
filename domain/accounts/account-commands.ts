import { z } from 'zod';

import { MAX_REMINDER_LEAD_MIN, MIN_REMINDER_LEAD_MIN, ROLES } from '@/domain/accounts/user';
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

// A callable turns undefined into null, so both leave a field unchanged.
const profileChangesSchema = z.object({
  fullName: profileSchema.shape.fullName.nullish(),
  idNumber: profileSchema.shape.idNumber.nullish(),
  locale: profileSchema.shape.locale.nullish(),
  timeZone: profileSchema.shape.timeZone.nullish(),
  reminderLeadMin: z.int().min(MIN_REMINDER_LEAD_MIN).max(MAX_REMINDER_LEAD_MIN).nullish(),
});

const pushIdInputSchema = z.object({ pushId: createRequiredTextSchema(4096) });

export const accountCommands = {
  createProfile: { input: profileSchema },
  updateProfile: { input: profileChangesSchema },
  registerPushId: { input: pushIdInputSchema },
  unregisterPushId: { input: pushIdInputSchema },
  deleteAccount: { input: z.object({}) },
};
