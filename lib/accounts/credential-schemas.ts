import { z } from 'zod';

import { profileSchema } from '@/domain/accounts/account-commands';
import { encodeFieldError } from '@/domain/field-error';

/** The minimum of Firebase Authentication. */
export const MIN_PASSWORD_LENGTH = 6;

export const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .min(1, encodeFieldError('validation.required'))
    .regex(z.regexes.unicodeEmail, encodeFieldError('validation.email')),
});

export const passwordFormSchema = z.object({
  password: z.string().min(1, encodeFieldError('validation.required')),
});

export const signInSchema = emailFormSchema.extend(passwordFormSchema.shape);

export const profileFormSchema = profileSchema.pick({ role: true, fullName: true, idNumber: true });

export const registrationSchema = profileFormSchema.extend({
  ...emailFormSchema.shape,
  password: z
    .string()
    .min(MIN_PASSWORD_LENGTH, encodeFieldError('auth.passwordMinimum', MIN_PASSWORD_LENGTH)),
});

export type Credentials = z.output<typeof signInSchema>;
export type ProfileFormValues = z.output<typeof profileFormSchema>;
export type Registration = z.output<typeof registrationSchema>;
