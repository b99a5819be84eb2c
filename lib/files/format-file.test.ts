import { formatByteSize } from '@/lib/files/format-file';

it.each([
  [1, 'en', '1 KB'],
  [860 * 1024, 'en', '860 KB'],
  [1024 * 1024 - 1, 'en', '1 MB'],
  [2_516_582, 'en', '2.4 MB'],
  [2_516_582, 'id', '2,4 MB'],
  [25 * 1024 * 1024, 'en', '25 MB'],
])('formats sizeBytes=%d in locale=%s as %s', (sizeBytes, locale, expected) => {
  expect(formatByteSize(sizeBytes, locale)).toBe(expected);
});
