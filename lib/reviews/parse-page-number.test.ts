import { parsePageNumber } from '@/lib/reviews/parse-page-number';

it.each(['24', ' 24 ', '024', '24.', 'p. 24', 'Page 24', 'hlm.24', 'Hal 24', '２４', '\u00a024'])(
  'reads %j as page 24',
  (text) => {
    expect(parsePageNumber(text)).toBe(24);
  },
);

it.each(['', '0', '-3', '10000', '2.5', '2,5', '24-26', '24, 27', '2 4', 'iv', '1e2', '0x10'])(
  'finds no single page in %j',
  (text) => {
    expect(parsePageNumber(text)).toBeNull();
  },
);
