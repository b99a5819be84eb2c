import { addDays } from 'date-fns/addDays';

import { runCommandAs } from '@/dev/backend/test-user';

/** The instant of `time` in Jakarta, `dayOffset` days from today there. */
export function getJakartaTimestamp(dayOffset, time) {
  const date = addDays(Date.now(), dayOffset).toLocaleDateString('sv', {
    timeZone: 'Asia/Jakarta',
  });
  return Date.parse(`${date}T${time}+07:00`);
}

export function getMeetingUrl({ supervisionId, id }) {
  return `/supervisions/${supervisionId}/meetings/${id}`;
}

/** Each window defaults to Monday 09:00–10:00 in Room B-204, in slots of 30 minutes. */
export function saveOfficeHours(lecturer, windows, timeZone = 'Asia/Jakarta') {
  return runCommandAs(lecturer, 'saveOfficeHours', {
    timeZone,
    windows: windows.map((window) => ({
      weekday: 1,
      startMinute: 540,
      endMinute: 600,
      slotDurationMin: 30,
      mode: 'in_person',
      location: 'Room B-204',
      ...window,
    })),
  });
}
