import type { chat as english } from '../en/chat';
import type { IndonesianTranslations } from '../keys';

export const chat: IndonesianTranslations<typeof english> = {
  yourSupervisor: 'Dosen pembimbing Anda',
  switchThread: 'Beralih ke {{lecturerName}}',
  openDashboard: 'Buka progres mahasiswa ini',
  offlineBanner: 'Anda sedang offline. Pesan dikirim begitu terhubung.',
  emptyTitle: 'Mulai percakapan',
  emptyMessage: 'Ajukan pertanyaan, atau lampirkan draf yang ingin dibahas.',
  emptyReadOnlyMessage: 'Tidak ada yang dikirim selama bimbingan ini.',
  scrollToNewest: 'Ke pesan terbaru',
  message: 'Pesan',
  send: 'Kirim',
  storageFull:
    'Belum terkirim: ponsel gagal menyimpannya. Kosongkan sebagian penyimpanan, lalu kirim lagi.',
  status: { queued: 'Menunggu', sent: 'Terkirim', read: 'Dibaca', failed: 'Gagal terkirim' },
  deleteTitle: 'Hapus pesan ini?',
  deleteMessage: 'Pesan ini belum terkirim dan hanya ada di ponsel ini.',
  sendWithoutDraft: 'Kirim tanpa draf',
  attachDraft: 'Lampirkan draf',
  removeDraft: 'Hapus lampiran draf',
  draftVersion: 'v{{version}}',
  draftDeleted: 'Draf ini sudah dihapus',
  noDraftsTitle: 'Belum ada draf',
  noDraftsMessage: 'Setelah draf diunggah ke sebuah bab, Anda dapat melampirkannya di sini.',
  noMessages: 'Belum ada pesan',
  unreadCount: '{{unreadCount}} belum dibaca',
  noThreadsTitle: 'Belum ada percakapan',
  noThreadsMessage: 'Setiap mahasiswa yang bergabung dengan kode Anda akan muncul di sini.',
  noMatchTitle: 'Mahasiswa tidak ditemukan',
  noMatchMessage: 'Coba sebagian nama, NIM, atau judul.',
};
