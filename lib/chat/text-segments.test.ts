import fc from 'fast-check';

import { splitTextSegments } from '@/lib/chat/text-segments';

function listUrls(text) {
  return splitTextSegments(text).flatMap(({ url }) => url ?? []);
}

it.each([
  ['See https://meet.example/abc.', ['https://meet.example/abc']],
  ['(https://doi.example/10.1/a?b=1&c=2#d), ya', ['https://doi.example/10.1/a?b=1&c=2#d']],
  ['https://wiki.example/Padi_(tanaman)', ['https://wiki.example/Padi_(tanaman)']],
  ['Https://meet.example/AbC', ['https://meet.example/AbC']],
  ['https://a.example\n“https://b.example”', ['https://a.example', 'https://b.example']],
  ['http://a.example javascript:alert(1) paraf://chat', []],
  ['It starts with https://.', []],
])('finds the links of %j', (text, expectedUrls) => {
  expect(listUrls(text)).toEqual(expectedUrls);
});

it('keeps every character of the text', () => {
  const parts = fc.array(fc.oneof(fc.string(), fc.constantFrom('HTTPS://a', ' ', ').', '🙏')));

  fc.assert(
    fc.property(parts, (strings) => {
      const segments = splitTextSegments(strings.join(''));
      expect(segments.map(({ text }) => text).join('')).toBe(strings.join(''));
    }),
    { seed: 1 },
  );
});
