import type { meetingEvents as english } from '../en/meeting-events';
import type { IndonesianTranslations } from '../keys';

export const meetingEvents: IndonesianTranslations<typeof english> = {
  meetingRequested: 'Pertemuan diajukan untuk {{startAt, weekdayDateTime}}',
  meetingRequestedAgain: 'Pertemuan diajukan kembali untuk {{startAt, weekdayDateTime}}',
  meetingRescheduled:
    'Pertemuan dipindahkan dari {{previousStartAt, weekdayDateTime}} ke {{startAt, weekdayDateTime}}',
  meetingDurationChanged:
    'Durasi pertemuan {{startAt, weekdayDateTime}} diubah dari {{previousDurationMin}} menjadi {{durationMin}} menit',
  meetingChangedToVirtual: 'Pertemuan {{startAt, weekdayDateTime}} diubah menjadi daring',
  meetingChangedToInPerson: 'Pertemuan {{startAt, weekdayDateTime}} diubah menjadi tatap muka',
  meetingLocationChanged: 'Lokasi pertemuan {{startAt, weekdayDateTime}} diubah ke {{location}}',
  meetingVideoLinkChanged: 'Tautan video pertemuan {{startAt, weekdayDateTime}} diubah',
  meetingAgendaChanged: 'Agenda pertemuan {{startAt, weekdayDateTime}} diubah',
  meetingApproved: 'Pertemuan disetujui untuk {{startAt, weekdayDateTime}}',
  meetingDeclined: 'Pertemuan {{startAt, weekdayDateTime}} ditolak',
  meetingCancelled: 'Pertemuan {{startAt, weekdayDateTime}} dibatalkan',
  meetingCancelledWithSupervision:
    'Pertemuan {{startAt, weekdayDateTime}} dibatalkan karena bimbingan berakhir',
  meetingDone: 'Pertemuan {{startAt, weekdayDateTime}} selesai',
  meetingMinutesSaved: 'Notulen pertemuan {{startAt, weekdayDateTime}} disimpan',
  meetingMinutesDeleted: 'Notulen pertemuan {{startAt, weekdayDateTime}} dihapus',
  meetingReminder: 'Pengingat: pertemuan pada {{startAt, weekdayDateTime}}',
  deadlineApproaching:
    'Tenggat revisi {{chapterTitle}} jatuh pada {{revisionDeadline, weekdayDateTime}}',
  deadlinePassed:
    'Tenggat revisi {{chapterTitle}} telah lewat pada {{revisionDeadline, weekdayDateTime}}',
};
