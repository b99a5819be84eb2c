import type { reviews as english } from '../en/reviews';
import type { IndonesianTranslations } from '../keys';

export const reviews: IndonesianTranslations<typeof english> = {
  draftCount_other: '{{count}} draf menunggu',
  nextUp: 'Berikutnya',
  waiting: 'Menunggu',
  start: 'Mulai meninjau',
  continue: 'Lanjutkan tinjauan',
  unsent: 'Tinjauan belum dikirim',
  showUnsent: 'Lihat tinjauan tersimpan',
  version: 'v{{version}}',
  dayCount_other: '{{count}} hari',
  fixCount_other: '{{count}} perbaikan perlu dicek',
  emptyTitle: 'Semua sudah ditinjau',
  emptyMessage: 'Tidak ada draf yang menunggu. Unggahan baru akan tampil di sini.',
  showStudents: 'Lihat mahasiswa',

  sheetTitle: 'Tinjau {{chapterTitle}}',
  open: 'Buka',
  noDraft:
    '{{studentName}} belum memiliki draf di bab ini, jadi Anda hanya dapat menetapkan statusnya.',
  draftNotLoaded: 'Berkas dari {{studentName}} belum termuat. Anda tetap dapat menulis tinjauan.',
  versionUploaded: 'Versi {{version}} telah diunggah',
  versionDeleted: 'Versi {{version}} telah dihapus',
  versionChangeMessage:
    'Keputusan selalu berlaku untuk versi terbaru. Tulisan Anda tetap tersimpan.',
  continueWithVersion: 'Lanjutkan dengan versi {{version}}',
  continueWithoutDraft: 'Lanjutkan tanpa draf',
  alreadyDelivered:
    'Tinjauan ini ternyata sudah sampai. Mengirim ulang hanya menambahkan perubahan Anda.',

  resolvedNotes: 'Sudah diperbaiki?',
  lastReply: 'Balasan terakhir: “{{excerpt}}”',
  newNote: 'Catatan baru',
  numberedNote: 'Catatan {{noteNumber}}',
  notePlaceholder: 'Apa yang perlu diubah, dan mengapa?',
  mustFix: 'Wajib revisi',
  page: 'Hlm.',
  pageNumber: 'Nomor halaman',
  file: 'Berkas',
  attachAgain: 'Lampirkan lagi',
  removeFile: 'Hapus {{fileName}}',
  addNote: 'Tambah catatan',
  editNote: 'Ubah catatan {{noteNumber}}',
  removeNote: 'Hapus catatan {{noteNumber}}',
  removeNoteTitle: 'Hapus catatan ini?',
  removeNoteMessage: 'Catatan ini belum dikirim dan tidak dapat dikembalikan.',
  remove: 'Hapus',

  decision: 'Keputusan',
  decisions: {
    notes_only: 'Catatan saja',
    needs_revision: 'Perlu revisi',
    completed: 'Selesai',
  },
  decisionHints: {
    notes_only: 'Status tidak berubah, dan draf yang menunggu tetap ada di antrean Anda.',
    needs_revision: 'Mahasiswa memperbaiki draf sesuai catatan, lalu mengunggah versi baru.',
    completed: 'Menyetujui versi ini dan menandai semua catatan di bab ini selesai.',
  },
  currentDeadline: 'Saat ini: perlu revisi paling lambat {{revisionDeadline, weekdayDateTime}}',
  currentlyCompleted: 'Saat ini: selesai',
  deadline: 'Tenggat',
  deadlineOptions: {
    threeDays: '3 hari',
    oneWeek: '7 hari',
    twoWeeks: '14 hari',
    custom: 'Lain',
  },

  savedOnPhone: 'Tersimpan di ponsel ini, belum dikirim',
  discardTitle: 'Buang tinjauan ini?',
  discardMessage: 'Catatan dan keputusannya akan dihapus dari ponsel ini.',
  send: 'Kirim tinjauan',
  sentTitle: 'Tinjauan terkirim',
  sentMessage: 'Tinjauan Anda terkirim kepada {{studentName}}',
  notNow: 'Nanti saja',

  errors: {
    invalidFields: 'Belum terkirim. Periksa isian yang ditandai.',
    decisionMissing: 'Pilih keputusan.',
    emptyReview: 'Belum ada yang dapat dikirim. Tulis catatan atau pilih keputusan lain.',
    deadlineMissing: 'Pilih tenggat revisi.',
    deadlinePassed: 'Tenggat ini sudah lewat. Pilih tanggal lain.',
    pageNumber: 'Isi satu nomor halaman, 1 sampai {{limit}}. Sebutkan halaman lain di catatan.',
    noteWithoutDraft:
      'Catatan memerlukan draf. Kosongkan catatan ini atau tunggu unggahan berikutnya.',
    versionChanged:
      'Belum terkirim: versi terbaru berubah. Tulisan Anda tersimpan. Pilih Lanjutkan di atas.',
    uploadPending:
      'Ada berkas yang belum selesai diunggah. Tunggu hingga selesai atau hapus berkasnya.',
    uploadInterrupted: 'Unggahan terhenti saat tinjauan ini ditutup.',
    attachmentExpired:
      'Berkas kedaluwarsa: berkas yang belum dikirim hanya disimpan 24 jam. Lampirkan lagi atau hapus.',
    storageFull: 'Berkas bimbingan ini sudah mencapai batas 2 GB.',
  },
};
