import type { chapterEvents as english } from '../en/chapter-events';
import type { IndonesianTranslations } from '../keys';

export const chapterEvents: IndonesianTranslations<typeof english> = {
  chapterAdded: '{{chapterTitle}} ditambahkan',
  chaptersAdded: '{{chapterCount}} bab ditambahkan',
  chapterRenamed: 'Judul {{previousTitle}} diubah menjadi {{chapterTitle}}',
  chapterDeleted: '{{chapterTitle}} dihapus',
  chapterNeedsRevision: '{{chapterTitle}} perlu revisi',
  chapterCompleted: '{{chapterTitle}} selesai',
  chapterReopened: '{{chapterTitle}} dibuka kembali',
  revisionRequested: '{{chapterTitle}} perlu direvisi paling lambat {{revisionDeadline, dateTime}}',
  revisionDeadlineChanged: 'Tenggat {{chapterTitle}} diubah menjadi {{revisionDeadline, dateTime}}',
  decisionRestored: 'Keputusan terakhir untuk {{chapterTitle}} berlaku kembali',
  draftUploaded: '{{chapterTitle}} v{{version}} diunggah',
  draftDeleted: '{{chapterTitle}} v{{version}} dihapus',
  noteAdded: 'Catatan pada {{chapterTitle}} v{{version}}',
  notesAdded_other: '{{count}} catatan baru pada {{chapterTitle}} v{{version}}',
  notesResolved_other: '{{count}} catatan pada {{chapterTitle}} ditandai selesai',
  noteDeleted: 'Catatan pada {{chapterTitle}} v{{version}} dihapus',
  replyAdded: 'Balasan pada {{chapterTitle}} v{{version}}',
  replyDeleted: 'Balasan pada {{chapterTitle}} v{{version}} dihapus',
};
