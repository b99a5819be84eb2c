import type { drafts as english } from '../en/drafts';
import type { IndonesianTranslations } from '../keys';

export const drafts: IndonesianTranslations<typeof english> = {
  title: 'Draf',
  version: 'Versi {{version}}',
  fallbackTitle: 'Draf',
  emptyTitle: 'Belum ada unggahan',
  emptyMessage: {
    student:
      'Unggah berkas PDF, Word, ODT, atau RTF hingga 25\u00a0MB untuk ditinjau dosen pembimbing.',
    lecturer:
      'Draf muncul di sini setelah diunggah mahasiswa. Status tetap dapat Anda tetapkan tanpa draf.',
    readOnly: 'Bab ini tidak memiliki draf.',
  },
  uploadDraft: 'Unggah draf',
  chooseChapter: 'Pilih bab, lalu berkas PDF, Word, ODT, atau RTF hingga 25\u00a0MB.',
  uploadVersion: 'Unggah versi {{version}}',
  uploadFailed: 'Gagal mengunggah',
  uploadSucceededToast: 'Draf {{title}} berhasil diunggah.',
  uploadFailedToast: 'Draf {{title}} gagal diunggah.',
  interrupted:
    'Paraf tertutup sebelum “{{fileName}}” selesai diunggah. Coba lagi dan pilih ulang berkasnya.',
  storageFull: 'Kuota 2 GB bimbingan ini sudah habis. Hapus draf lama, lalu coba lagi.',
  reopenTitle: 'Unggah ke bab yang sudah selesai?',
  reopenMessage:
    'Status bab kembali menjadi Dikerjakan sampai dosen pembimbing menyetujui versi baru.',
  reopenConfirm: 'Tetap unggah',
  olderVersion: 'Ini versi lama.',
  goToVersion: 'Lihat versi {{version}}',
  delete: 'Hapus draf',
  deleteTitle: 'Hapus versi {{version}}?',
  deleteMessage: '“{{fileName}}” akan dihapus untuk Anda dan dosen pembimbing. {{statusEffect}}',
  deleteKeepsStatus: 'Status bab tidak berubah.',
  deleteReopens: 'Ini versi yang disetujui, jadi bab tidak lagi berstatus selesai.',
  deleteRestoresDeadline:
    'Status bab kembali menjadi Perlu revisi, dengan tenggat {{revisionDeadline, weekdayDateTime}}.',
  deleteRestoresStatus: 'Status bab kembali menjadi {{status}}.',
  deleted: 'Versi {{version}} dihapus',
};
