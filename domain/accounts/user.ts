import type { Locale } from '@/locales/locale';

export const ROLES = ['student', 'lecturer'] as const;
export const DEFAULT_REMINDER_LEAD_MIN = 60;
export const MIN_REMINDER_LEAD_MIN = 15;
export const MAX_REMINDER_LEAD_MIN = 24 * 60;

export type Role = (typeof ROLES)[number];

export interface User {
  id: string;
  email: string;
  fullName: string;
  role: Role;
  idNumber: string;
  locale: Locale;
  /** An IANA name, such as `Asia/Jakarta`. */
  timeZone: string;
  reminderLeadMin: number;
  pushId: string | null;
  createdAt: number;
}
