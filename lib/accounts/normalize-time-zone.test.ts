import { profileSchema } from '@/domain/accounts/account-commands';
import { normalizeTimeZone } from '@/lib/accounts/normalize-time-zone';

it.each([
  ['Asia/Makassar', 'Asia/Makassar'],
  ['GMT', 'GMT'],
  ['GMT+07:00', 'Etc/GMT-7'],
  ['GMT+0800', 'Etc/GMT-8'],
  ['GMT+9', 'Etc/GMT-9'],
  ['GMT-10:00', 'Etc/GMT+10'],
  ['GMT+00:00', 'Etc/GMT-0'],
  ['GMT+05:30', 'UTC'],
])('converts timeZone=%s to %s, which a profile accepts', (timeZone, expected) => {
  expect(profileSchema.shape.timeZone.parse(normalizeTimeZone(timeZone))).toBe(expected);
});
