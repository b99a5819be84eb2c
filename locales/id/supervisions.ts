import type { supervisions as english } from '../en/supervisions';
import type { IndonesianTranslations } from '../keys';

export const supervisions: IndonesianTranslations<typeof english> = {
  thesisTitle: 'Judul skripsi',
  changeTitle: 'Ubah judul',
  recipient: 'Kepada {{lecturerName}}',
  switch: 'Ganti bimbingan',
  switchTitle: 'Bimbingan Anda',
  linkNew: 'Tambah bimbingan baru',
  openActive: 'Buka bimbingan aktif Anda',
  complete: 'Selesaikan bimbingan',
  archive: 'Arsipkan bimbingan',
  reactivate: 'Aktifkan kembali',
  status: { active: 'Aktif', completed: 'Selesai', archived: 'Diarsipkan' },
  readOnly: {
    completed: 'Bimbingan ini sudah selesai dan hanya dapat dibaca.',
    archived: 'Bimbingan ini diarsipkan dan hanya dapat dibaca.',
  },
  link: {
    first: {
      title: 'Mulai bimbingan',
      message: 'Minta kode undangan kepada dosen pembimbing. Kode berlaku sekali, dalam 7 hari.',
    },
    second: {
      title: 'Tambah pembimbing kedua',
      message:
        'Minta kode undangan kepada beliau. Tiap pembimbing memiliki draf, jadwal, dan kartu sendiri.',
    },
    titleHint: 'Judul dapat diubah nanti.',
    copyChapters: 'Pakai nama bab yang sama',
    chaptersNotCopied: 'Anda sudah bergabung. Nama bab belum ditambahkan.',
    submit: 'Gabung bimbingan',
    offlineBanner: 'Anda sedang offline. Perlu koneksi untuk bergabung.',
    sameLecturer: 'Dosen ini sudah membimbing Anda. Gunakan kode dari dosen lain.',
    limitReached: 'Bimbingan aktif paling banyak dua. Arsipkan salah satu untuk menambah lagi.',
  },
  setStatus: {
    completed: {
      title: 'Selesaikan bimbingan ini?',
      message:
        'Pertemuan mendatang dan pengingat dibatalkan. Anda dan {{name}} tetap dapat membaca semuanya dan mengekspor kartu, tetapi tidak dapat mengubahnya, jadi paraf kartu lebih dulu. Anda dapat mengaktifkannya kembali nanti.',
      confirm: 'Selesaikan',
      success: 'Bimbingan selesai',
    },
    archived: {
      title: 'Arsipkan bimbingan ini?',
      message:
        'Pertemuan mendatang dan pengingat dibatalkan. Anda dan {{name}} tetap dapat membaca semuanya, tetapi tidak dapat mengunggah, mengajukan jadwal, atau berkirim pesan. Hanya dosen pembimbing yang dapat mengaktifkannya kembali.',
      confirm: 'Arsipkan',
      success: 'Bimbingan diarsipkan',
    },
    active: {
      title: 'Aktifkan kembali bimbingan ini?',
      message:
        '{{name}} dapat kembali mengunggah, mengajukan jadwal, dan berkirim pesan. Tenggat revisi berlaku lagi. Pertemuan yang sudah dibatalkan tetap batal.',
      confirm: 'Aktifkan',
      success: 'Bimbingan diaktifkan kembali',
    },
  },
  reactivation: {
    alreadyLinked: 'Anda sudah memiliki bimbingan aktif dengan {{name}}. Arsipkan itu lebih dulu.',
    limitReached: '{{name}} sudah memiliki dua bimbingan aktif. Salah satunya harus diakhiri dulu.',
    accountDeleted: 'Tidak dapat diaktifkan kembali karena {{name}} telah menghapus akunnya.',
  },
};
