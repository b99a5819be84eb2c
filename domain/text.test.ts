import { truncateText } from '@/domain/text';

describe('truncateText', () => {
  it('returns text at the limit unchanged', () => {
    expect(truncateText('Penutup', 7)).toBe('Penutup');
  });

  it('ends longer text with an ellipsis', () => {
    expect(truncateText('Pendahuluan', 7)).toBe('Pendah…');
  });

  it('omits an emoji that the limit would split', () => {
    expect(truncateText('abc🎓def', 5)).toBe('abc…');
  });
});
