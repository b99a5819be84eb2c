import { formatByteSize } from '@/lib/files/format-file';

it.each([
  [1, 'en', '1\u00a0KB'],
  [860 * 1024, 'en', '860\u00a0KB'],
  [1024 * 1024 - 1, 'en', '1\u00a0MB'],
  [2_516_582, 'en', '2.4\u00a0MB'],
  [2_516_582, 'id', '2,4\u00a0MB'],
  [25 * 1024 * 1024, 'en', '25\u00a0MB'],
])('formats sizeBytes=%d in locale=%s as %s', (sizeBytes, locale, expected) => {
  expect(formatByteSize(sizeBytes, locale)).toBe(expected);
});
