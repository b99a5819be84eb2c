import type { notifications as english } from '../en/notifications';
import type { IndonesianTranslations } from '../keys';

export const notifications: IndonesianTranslations<typeof english> = {
  title: 'Notifikasi',
  unread: 'Belum dibaca',
  markAllRead: 'Tandai semua dibaca',
  allRead: 'Semua sudah dibaca',
  emptyTitle: 'Belum ada notifikasi',
  emptyMessage: 'Pengingat dan kabar tentang pertemuan, draf, dan pesan akan muncul di sini.',
};
