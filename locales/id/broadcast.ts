import type { broadcast as english } from '../en/broadcast';
import type { IndonesianTranslations } from '../keys';

export const broadcast: IndonesianTranslations<typeof english> = {
  title: 'Pengumuman',
  hint: 'Setiap mahasiswa menerimanya di percakapan masing-masing.',
  recipients: 'Penerima',
  allStudents: 'Semua mahasiswa',
  noRecipients: 'Pilih minimal satu mahasiswa.',
  tooManyRecipients: 'Pilih maksimal {{limit}} mahasiswa sekali kirim.',
  recipientEnded:
    'Ada bimbingan yang baru berakhir, jadi belum ada yang terkirim. Periksa daftar, lalu kirim lagi.',
  send_other: 'Kirim ke {{count}} mahasiswa',
  sent_other: 'Terkirim ke {{count}} mahasiswa',
};
