import { minutesInDay, minutesInHour } from 'date-fns/constants';
import type { TFunction } from 'i18next';

import { MAX_REMINDER_LEAD_MIN, MIN_REMINDER_LEAD_MIN } from '@/domain/accounts/user';

export const REMINDER_LEAD_OPTIONS_MIN = [
  MIN_REMINDER_LEAD_MIN,
  30,
  60,
  120,
  180,
  MAX_REMINDER_LEAD_MIN,
];

export function formatReminderLead(t: TFunction, leadMin: number): string {
  if (leadMin === minutesInDay) {
    return t('settings.reminder.dayBefore');
  }

  return leadMin % minutesInHour === 0
    ? t('settings.reminder.hoursBefore', { count: leadMin / minutesInHour })
    : t('settings.reminder.minutesBefore', { minuteCount: leadMin });
}
