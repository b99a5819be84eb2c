import type { auth as english } from '../en/auth';
import type { IndonesianTranslations } from '../keys';

export const auth: IndonesianTranslations<typeof english> = {
  signInTitle: 'Selamat datang',
  signInMessage: 'Skripsi, dosen pembimbing, dan semua revisi di satu tempat.',
  email: 'Email',
  emailPlaceholder: 'nama@kampus.ac.id',
  password: 'Kata sandi',
  passwordPlaceholder: 'Kata sandi Anda',
  signIn: 'Masuk',
  signInPrompt: 'Sudah punya akun?',
  offlineBanner: 'Anda sedang offline. Langkah ini perlu koneksi.',

  registerPrompt: 'Belum punya akun?',
  registerTitle: 'Buat akun',
  registerMessage: 'Untuk mahasiswa yang menyusun skripsi dan dosen yang membimbingnya.',
  role: 'Daftar sebagai',
  roleHint: 'Pilihan ini tidak dapat diubah nanti.',
  roleMissing: 'Pilih Mahasiswa atau Dosen di atas.',
  roles: { student: 'Mahasiswa', lecturer: 'Dosen' },
  fullName: 'Nama lengkap',
  printedOnCardHint: 'Akan tercantum di kartu bimbingan.',
  idNumber: 'Nomor induk',
  idNumbers: { student: 'NIM', lecturer: 'NIP/NIDN' },
  passwordMinimum: 'Gunakan minimal {{limit}} karakter.',
  createAccount: 'Daftar',

  finishTitle: 'Lengkapi pendaftaran',
  finishMessage: 'Akun Anda sudah dibuat. Lengkapi data ini untuk memulai.',
  continue: 'Lanjutkan',
  openingAccount: 'Membuka akun Anda…',
  profileOfflineTitle: 'Menunggu koneksi',
  profileOfflineMessage:
    'Akun Anda belum tersimpan di ponsel ini dan akan terbuka begitu Anda terhubung.',
  accountNoLongerExists: 'Akun ini sudah dihapus. Keluar untuk membuat akun baru.',

  forgotPassword: 'Lupa kata sandi?',
  resetTitle: 'Atur ulang kata sandi',
  resetMessage: 'Tautan untuk membuat kata sandi baru akan dikirim ke email Anda.',
  sendResetLink: 'Kirim tautan',
  resetSentTitle: 'Periksa email Anda',
  resetSentMessage:
    'Jika {{email}} terdaftar, tautan untuk membuat kata sandi baru sedang dikirim. Periksa juga folder Spam.',
  backToSignIn: 'Kembali ke halaman masuk',
  resendPrompt: 'Belum menerima email?',
  resend: 'Coba lagi',

  signedInAs: 'Masuk sebagai {{email}}.',
  signOut: 'Keluar',
  signOutTitle: 'Keluar dari akun?',
  signOutMessage:
    'Berkas unduhan akan dihapus dari ponsel ini. Anda perlu koneksi untuk masuk lagi.',
  signOutUnsentMessage:
    'Ada pesan, tinjauan, atau unggahan yang belum terkirim di ponsel ini. Semuanya akan terhapus jika Anda keluar.',
  discardAndSignOut: 'Hapus dan keluar',
};
