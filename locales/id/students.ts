import type { students as english } from '../en/students';
import type { IndonesianTranslations } from '../keys';

export const students: IndonesianTranslations<typeof english> = {
  clearSearch: 'Hapus pencarian',
};
