import type { history as english } from '../en/history';
import type { IndonesianTranslations } from '../keys';

export const history: IndonesianTranslations<typeof english> = {
  title: 'Riwayat',
  allActivity: 'Semua aktivitas',
  systemActor: 'Otomatis',
  excerpt: '“{{excerpt}}”',
  due: 'Tenggat {{revisionDeadline, date}}',
  filters: { all: 'Semua', meeting: 'Jadwal', draft: 'Draf', note: 'Catatan', status: 'Status' },
  emptyTitle: 'Belum ada aktivitas',
  emptyMessages: {
    all: 'Semua aktivitas dalam bimbingan ini akan tercatat di sini.',
    meeting: 'Pengajuan pertemuan, jawaban, notulen, dan paraf akan tercatat di sini.',
    draft: 'Setiap draf yang diunggah akan tercatat di sini.',
    note: 'Catatan pada draf beserta balasannya akan muncul di sini.',
    status: 'Perubahan pada bab dan bimbingan akan tercatat di sini.',
  },
};
