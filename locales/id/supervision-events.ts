import type { supervisionEvents as english } from '../en/supervision-events';
import type { IndonesianTranslations } from '../keys';

export const supervisionEvents: IndonesianTranslations<typeof english> = {
  supervisionStarted: 'Bimbingan dimulai',
  thesisRenamed: 'Judul tugas akhir diubah menjadi “{{thesisTitle}}”',
};
