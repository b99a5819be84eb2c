import type { tabs as english } from '../en/tabs';
import type { IndonesianTranslations } from '../keys';

export const tabs: IndonesianTranslations<typeof english> = {
  home: 'Beranda',
  chapters: 'Bab',
  students: 'Mahasiswa',
  reviews: 'Tinjauan',
  meetings: 'Jadwal',
  chat: 'Pesan',
  chats: 'Pesan',
  settings: 'Setelan',
};
