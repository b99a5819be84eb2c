import type { supervisionEvents as english } from '../en/supervision-events';
import type { IndonesianTranslations } from '../keys';

export const supervisionEvents: IndonesianTranslations<typeof english> = {
  supervisionStarted: 'Bimbingan dimulai',
  supervisionCompleted: 'Bimbingan selesai',
  supervisionArchived: 'Bimbingan diarsipkan',
  supervisionReactivated: 'Bimbingan diaktifkan kembali',
  memberAccountDeleted: 'Bimbingan diarsipkan karena {{memberName}} menghapus akunnya',
  thesisRenamed: 'Judul skripsi diubah menjadi “{{thesisTitle}}”',
};
