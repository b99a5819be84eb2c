import type { notes as english } from '../en/notes';
import type { IndonesianTranslations } from '../keys';

export const notes: IndonesianTranslations<typeof english> = {
  title: 'Catatan',
  status: {
    comment: 'Komentar',
    open: 'Perbaiki',
    pendingReview: 'Menunggu tinjauan',
    resolved: 'Selesai',
  },
  page: 'Hlm. {{pageNumber}}',
  attachment: 'Berkas koreksi',
  deleted: 'Catatan ini telah dihapus.',
  emptyTitle: 'Tidak ada catatan pada versi ini',
  emptyMessage: {
    student: 'Anda akan diberi tahu saat dosen pembimbing menulis catatan.',
    lecturer: 'Catatan yang Anda kirim saat meninjau versi ini akan tampil di sini.',
    readOnly: 'Tidak ada catatan yang ditulis sebelum bimbingan berakhir.',
  },
  reply: 'Balas',
  replyCount_other: '{{count}} balasan',
  replyLabel: 'Balasan Anda',
  sendReply: 'Kirim balasan',
  discardReplyTitle: 'Buang balasan ini?',
  discardReplyMessage: 'Balasan ini belum dikirim.',
  deleteNote: {
    label: 'Hapus catatan',
    title: 'Hapus catatan ini?',
    message:
      'Teks dan berkasnya dihapus untuk Anda berdua, termasuk di Riwayat. Balasannya tetap ada.',
  },
  deleteReply: {
    label: 'Hapus balasan',
    title: 'Hapus balasan ini?',
    message: 'Teksnya dihapus untuk Anda berdua, termasuk di Riwayat.',
  },
};
