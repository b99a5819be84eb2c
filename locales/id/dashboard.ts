import type { dashboard as english } from '../en/dashboard';
import type { IndonesianTranslations } from '../keys';

export const dashboard: IndonesianTranslations<typeof english> = {
  greeting: 'Halo, {{name}}',
  thesis: { student: 'Skripsi Anda', lecturer: 'Skripsi' },
  noChapters: 'Belum ada bab',
  progress_other: '{{completedCount}} dari {{count}} bab selesai',
  switch: 'Ganti',
  openRevisions: 'Revisi berjalan',
  notesToFix_other: '{{count}} catatan revisi',
  awaitingReview: 'Menunggu tinjauan Anda',
  reviewVersion: 'Tinjau versi {{version}}',
  manage: 'Kelola',
  manageChapters: 'Kelola bab',
  openChat: 'Buka pesan',
  quickAdd: 'Tambah cepat',
  uploadDraft: 'Unggah draf',
};
