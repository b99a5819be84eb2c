import type { officeHours as english } from '../en/office-hours';
import type { IndonesianTranslations } from '../keys';

export const officeHours: IndonesianTranslations<typeof english> = {
  title: 'Jam bimbingan',
  open: 'Atur jam bimbingan',
  description:
    'Mahasiswa memilih jadwal mingguan ini dengan satu ketukan. Setiap pengajuan tetap perlu Anda setujui.',
  emptyTitle: 'Belum ada jam bimbingan',
  add: 'Tambah jam bimbingan',
  edit: 'Ubah jam bimbingan',
  weekday: 'Hari',
  start: 'Dari',
  end: 'Sampai',
  slotDuration: 'Durasi tiap pertemuan',
  slotSummary: 'Per {{duration}}',
  delete: 'Hapus jam ini',
  deleteTitle: 'Hapus jam ini?',
  deleteMessage: 'Pertemuan yang sudah diajukan atau disetujui tidak berubah.',
  otherTimeZone: 'Jadwal ini memakai waktu {{timeZone}}, bukan waktu ponsel ini.',
  useTimeZone: 'Pakai waktu {{timeZone}}',
  validation: {
    endNotAfterStart: 'Pilih jam selesai setelah jam mulai.',
    shorterThanSlot: 'Sediakan waktu untuk setidaknya satu pertemuan {{limit}} menit.',
    overlap: 'Jadwal ini bentrok dengan jadwal lain pada hari yang sama.',
    tooMany: 'Anda dapat mengatur paling banyak {{limit}} jadwal per minggu.',
  },
};
