import type { students as english } from '../en/students';
import type { IndonesianTranslations } from '../keys';

export const students: IndonesianTranslations<typeof english> = {
  search: 'Cari nama, NIM, atau judul',
  clearSearch: 'Hapus pencarian',
  filter: { active: 'Aktif', atRisk: 'Perlu perhatian', ended: 'Selesai' },
  reviewCountLabel_other: 'draf menunggu',
  requestCountLabel_other: 'pengajuan jadwal',
  atRiskCountLabel_other: 'perlu perhatian',
  toReview: '{{unreviewedDraftCount}} perlu ditinjau',
  overdue_other: '{{count}} revisi terlambat',
  inactive: '{{inactiveDayCount}} hari tanpa kabar',
  requested: 'Diajukan',
  noMeeting: 'Tanpa jadwal',
  invite: 'Undang mahasiswa',
  noActiveTitle: 'Belum ada mahasiswa aktif',
  noActiveMessage: 'Berikan kode undangan. Mahasiswa muncul di sini begitu bergabung.',
  noAtRiskTitle: 'Semua berjalan lancar',
  noAtRiskMessage:
    'Mahasiswa muncul di sini jika melewati tenggat, atau {{dayCount}} hari tanpa unggahan, pesan, atau pengajuan jadwal.',
  noEndedTitle: 'Belum ada yang selesai',
  noEndedMessage: 'Bimbingan yang selesai atau diarsipkan tetap dapat dibaca di sini.',
  noMatchTitle: 'Tidak ditemukan di daftar ini',
  noMatchMessage: 'Periksa ejaan, kurangi kata, atau lihat daftar lainnya.',
};
