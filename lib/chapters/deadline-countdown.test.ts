import { formatCountdown } from '@/lib/chapters/deadline-countdown';
import { createI18n } from '@/locales/create-i18n';

const { t } = createI18n('en');
const revisionDeadline = Date.parse('2027-01-14T23:59');

it.each([
  ['2027-01-11T08:00', '3 days left'],
  ['2027-01-13T23:59', '1 day left'],
  ['2027-01-14T00:00', 'Due today'],
  ['2027-01-14T23:59', 'Overdue'],
  ['2027-01-15T00:01', '1 day overdue'],
])('formats a deadline of 14 January at now=%s as "%s"', (now, expected) => {
  expect(formatCountdown(t, revisionDeadline, Date.parse(now))).toBe(expected);
});
