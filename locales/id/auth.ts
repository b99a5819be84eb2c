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
  offlineBanner: 'Anda sedang offline. Langkah ini perlu koneksi.',
};
