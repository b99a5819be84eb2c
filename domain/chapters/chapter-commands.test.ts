import { chapterTitleSchema } from '@/domain/chapters/chapter-commands';

it('puts a pasted title on one line', () => {
  expect(chapterTitleSchema.parse(' Hasil dan\r\nPembahasan ')).toBe('Hasil dan Pembahasan');
});

it.each([
  ['only spaces', '   ', false],
  ['100 characters', 'a'.repeat(100), true],
  ['101 characters', 'a'.repeat(101), false],
  ['an emoji across the limit', `${'a'.repeat(99)}📘`, false],
])('validates a title with %s', (_, title, isValid) => {
  expect(chapterTitleSchema.safeParse(title).success).toBe(isValid);
});
