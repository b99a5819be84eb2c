import type { validation as english } from '../en/validation';
import type { IndonesianTranslations } from '../keys';

export const validation: IndonesianTranslations<typeof english> = {
  required: 'Bagian ini wajib diisi.',
  chooseOne: 'Pilih salah satu.',
  tooLong: 'Persingkat menjadi paling banyak {{limit}} karakter.',
  email: 'Masukkan alamat email seperti nama@kampus.ac.id.',
  invalid: 'Periksa kembali isian ini.',
};
