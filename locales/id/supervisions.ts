import type { supervisions as english } from '../en/supervisions';
import type { IndonesianTranslations } from '../keys';

export const supervisions: IndonesianTranslations<typeof english> = {
  thesisTitle: 'Judul skripsi',
  changeTitle: 'Ubah judul',
  readOnly: {
    completed: 'Bimbingan ini sudah selesai dan hanya dapat dibaca.',
    archived: 'Bimbingan ini diarsipkan dan hanya dapat dibaca.',
  },
};
