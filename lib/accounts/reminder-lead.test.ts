import { formatReminderLead } from '@/lib/accounts/reminder-lead';
import { createI18n } from '@/locales/create-i18n';

it.each([
  [15, 'en', '15 minutes before'],
  [60, 'en', '1 hour before'],
  [90, 'en', '90 minutes before'],
  [120, 'en', '2 hours before'],
  [1440, 'en', '1 day before'],
  [60, 'id', '1 jam sebelumnya'],
])('formats leadMin=%i in %s as "%s"', (leadMin, locale, expected) => {
  expect(formatReminderLead(createI18n(locale).t, leadMin)).toBe(expected);
});
