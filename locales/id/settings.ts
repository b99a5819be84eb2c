import type { settings as english } from '../en/settings';
import type { IndonesianTranslations } from '../keys';

export const settings: IndonesianTranslations<typeof english> = {
  groups: {
    profile: 'Profil',
    supervision: 'Bimbingan',
    preferences: 'Preferensi',
    account: 'Akun',
  },
  changeName: 'Ubah nama',
  changeIdNumber: 'Ubah nomor induk',
  invitesHint: 'Kode untuk mahasiswa',
  officeHoursHint: 'Waktu luang mingguan',
  addSecondSupervisor: 'Tambah pembimbing kedua',
  linkHint: 'Gunakan kode undangan',
  switchHint: 'Beralih antara dua dosen pembimbing',
  language: 'Bahasa',
  languageName: 'Bahasa Indonesia',
  languageMessage: 'Digunakan di aplikasi dan notifikasi Anda.',
  theme: 'Tema',
  themeMessage: 'Sistem mengikuti mode terang atau gelap ponsel Anda.',
  themeModes: { system: 'Sistem', light: 'Terang', dark: 'Gelap' },
  reminder: {
    title: 'Pengingat pertemuan',
    message: 'Kapan Anda diingatkan tentang pertemuan yang sudah disetujui.',
    minutesBefore: '{{minuteCount}} menit sebelumnya',
    hoursBefore_other: '{{count}} jam sebelumnya',
    dayBefore: '1 hari sebelumnya',
  },
  pushDenied: {
    title: 'Notifikasi nonaktif',
    message: 'Pengingat dan kabar terbaru hanya tampil di dalam Paraf sampai Anda mengizinkannya.',
    openSettings: 'Buka setelan ponsel',
  },
  deletion: {
    title: 'Hapus akun',
    removedTitle: 'Dihapus permanen',
    removed: {
      student: 'Akun, profil, notifikasi, dan semua yang belum terkirim. Tidak dapat dibatalkan.',
      lecturer:
        'Akun, profil, kode undangan, jam bimbingan, notifikasi, dan semua yang belum terkirim. Tidak dapat dibatalkan.',
    },
    retainedTitle: { student: 'Tetap ada pada dosen', lecturer: 'Tetap ada pada mahasiswa' },
    retained:
      'Arsip dengan nama dan nomor induk Anda: draf, catatan, pesan, dan kartu bimbingan. Pertemuan mendatang dibatalkan. Arsip terhapus setelah akun mereka juga dihapus.',
    passwordHint: 'Sebagai konfirmasi, masukkan kata sandi {{email}}.',
    wrongPassword: 'Kata sandi salah.',
    submit: 'Hapus akun saya',
    pending: 'Menghapus akun Anda…',
    completed: 'Akun Anda sudah dihapus.',
    unconfirmed:
      'Profil Anda sudah dihapus, tetapi server belum memastikan sisanya. Jika masih bisa masuk, hapus akun sekali lagi.',
  },
  appVersion: 'Paraf versi {{version}}',
};
