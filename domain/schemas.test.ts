import { createRequiredTextSchema, createSingleLineSchema, recordIdSchema } from '@/domain/schemas';

describe('createRequiredTextSchema', () => {
  const schema = createRequiredTextSchema(4);

  it('removes surrounding whitespace', () => {
    expect(schema.parse('  Bab \n')).toBe('Bab');
  });

  it.each(['', '   ', '\u00a0\t', '\u200b'])('rejects the blank text %j', (text) => {
    expect(schema.safeParse(text).error.issues[0].message).toBe('validation.required');
  });

  it('accepts an emoji that ends at the limit', () => {
    expect(schema.parse('ab🎓')).toBe('ab🎓');
  });

  it('rejects an emoji that crosses the limit', () => {
    expect(schema.safeParse('abc🎓').error.issues[0].message).toBe('validation.tooLong:4');
  });

  it('replaces a lone surrogate', () => {
    expect(schema.parse('ab\ud83c')).toBe('ab\ufffd');
  });
});

describe('createSingleLineSchema', () => {
  it('joins pasted lines with one space', () => {
    expect(createSingleLineSchema(20).parse('Tinjauan \r\nPustaka\n')).toBe('Tinjauan Pustaka');
  });
});

describe('recordIdSchema', () => {
  it.each(['', 'a/b', '..', '__id__'])('rejects %j', (recordId) => {
    expect(recordIdSchema.safeParse(recordId).success).toBe(false);
  });
});
