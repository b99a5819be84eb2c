import type { officeHours as english } from '../en/office-hours';
import type { IndonesianTranslations } from '../keys';

export const officeHours: IndonesianTranslations<typeof english> = {
  validation: {
    endNotAfterStart: 'Pilih jam selesai setelah jam mulai.',
    shorterThanSlot: 'Sediakan waktu untuk setidaknya satu pertemuan {{limit}} menit.',
    overlap: 'Jadwal ini bentrok dengan jadwal lain pada hari yang sama.',
    tooMany: 'Anda dapat mengatur paling banyak {{limit}} jadwal per minggu.',
  },
};
