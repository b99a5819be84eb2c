import type { invites as english } from '../en/invites';
import type { IndonesianTranslations } from '../keys';

export const invites: IndonesianTranslations<typeof english> = {
  title: 'Undangan',
  instructions:
    'Berikan satu kode untuk tiap mahasiswa. Kode dimasukkan di Paraf bersama judul skripsi, dan berlaku sekali dalam 7 hari.',
  newCode: 'Kode undangan baru',
  studentName: 'Nama mahasiswa (opsional)',
  studentNameHint: 'Hanya Anda yang melihatnya, sebagai pengingat untuk siapa kode ini.',
  generate: 'Buat kode',
  pendingStudents: 'Belum bergabung',
  noPending: 'Tidak ada kode yang menunggu dipakai.',
  activeStudents: 'Mahasiswa aktif',
  joined: 'Sejak {{createdAt, dateYear}}',
  expiry: 'Hingga {{expiresAt, weekdayDateTime}}',
  copy: 'Salin',
  copied: 'Kode disalin',
  share: 'Bagikan',
  shareMessage:
    'Silakan bergabung ke bimbingan saya di aplikasi Paraf sebelum {{expiresAt, longDateTime}}.\n\nKode undangan Anda: {{code}}',
  revoke: 'Cabut',
  revokeTitle: 'Cabut {{code}}?',
  revokeMessage: 'Kode ini tidak akan dapat dipakai untuk bergabung.',
  alreadyUsed: 'Sudah ada mahasiswa yang bergabung dengan kode ini.',
  code: 'Kode undangan',
  codeIncomplete: 'Masukkan kode lengkap, {{limit}} karakter.',
  codeNotInText: 'Tidak ada kode dalam teks yang ditempel. Ketik kodenya.',
};
