import { getHeldAt } from '@/lib/supervision-log/held-at';

it.each([
  ['noon of an earlier day', '2027-01-04T23:30', '2027-01-11T08:20', '2027-01-04T12:00'],
  ['noon of today in the evening', '2027-01-11T23:30', '2027-01-11T23:30', '2027-01-11T12:00'],
  ['the current hour before noon', '2027-01-11T12:00', '2027-01-11T00:20', '2027-01-11T00:00'],
])('returns %s', (_, date, now, expected) => {
  expect(getHeldAt(Date.parse(date), Date.parse(now))).toBe(Date.parse(expected));
});
