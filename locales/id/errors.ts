import type { errors as english } from '../en/errors';
import type { IndonesianTranslations } from '../keys';

export const errors: IndonesianTranslations<typeof english> = {
  offline: 'Anda sedang offline. Sambungkan internet lalu coba lagi.',
  unreachable: 'Server tidak menjawab. Periksa koneksi Anda lalu coba lagi.',
  unexpected: 'Terjadi kesalahan. Silakan coba lagi.',
  wrongPassword: 'Email atau kata sandi salah.',
  emailInUse: 'Email ini sudah terdaftar. Silakan masuk.',
  tooManyAttempts: 'Terlalu banyak percobaan. Tunggu beberapa menit lalu coba lagi.',
  accountDisabled: 'Akun ini dinonaktifkan. Hubungi fakultas Anda.',
  unauthenticated: 'Sesi Anda tidak dapat dipastikan. Coba lagi, atau keluar lalu masuk kembali.',
  command: {
    invalid_input: 'Ada isian yang tidak diterima. Periksa lalu coba lagi.',
    forbidden: 'Akun Anda tidak dapat melakukan ini.',
    not_found: 'Ini sudah tidak tersedia.',
    already_exists: 'Ini sudah tersimpan.',
    invalid_state: 'Ini sudah tidak dapat dilakukan.',
    version_conflict: 'Data ini baru saja berubah. Periksa lalu coba lagi.',
    invalid_invite_code: 'Kode tidak valid atau kedaluwarsa',
    upload_incomplete: 'Berkas belum selesai diunggah. Coba lagi.',
    rate_limited: 'Terlalu banyak kode yang salah. Tunggu satu jam lalu coba lagi.',
    limit_exceeded: 'Batas sudah tercapai. Hapus sebagian lalu coba lagi.',
    supervision_inactive: 'Bimbingan ini sudah berakhir dan hanya dapat dibaca.',
    draft_has_notes: 'Draf yang sudah diberi catatan tidak dapat dihapus.',
    time_in_past: 'Waktu itu sudah lewat. Pilih waktu yang akan datang.',
    meeting_overlap: 'Jadwal ini bentrok dengan pertemuan lain. Pilih waktu lain.',
  },
  file: {
    unknown_type:
      'Jenis berkas ini tidak dikenali. Ubah namanya agar berakhiran .pdf, .doc, .docx, .odt, atau .rtf, lalu pilih lagi.',
    unsupported_type: 'Hanya berkas PDF, Word (DOC, DOCX), ODT, dan RTF yang dapat diunggah.',
    too_large: 'Berkas ini melebihi batas 25 MB. Kompres gambarnya lalu coba lagi.',
    empty: 'Berkas ini kosong. Simpan atau unduh ulang, lalu pilih lagi.',
  },
};
