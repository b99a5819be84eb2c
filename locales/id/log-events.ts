import type { logEvents as english } from '../en/log-events';
import type { IndonesianTranslations } from '../keys';

export const logEvents: IndonesianTranslations<typeof english> = {
  logEntryCreated: 'Kartu bimbingan diparaf untuk pertemuan {{heldAt, weekdayDate}}',
  logEntryDeleted: 'Paraf untuk pertemuan {{heldAt, weekdayDate}} dicabut dari kartu bimbingan',
  requiredLogEntryCountChanged_other: 'Jumlah minimal bimbingan diubah menjadi {{count}} kali',
};
