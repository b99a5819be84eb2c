import { addDays } from 'date-fns/addDays';

import { cancelMeeting, createRequestedMeeting } from '@/dev/backend/meeting-fixture';
import { runCommandAs } from '@/dev/backend/test-user';
import { DAY_MS, HOUR_MS } from '@/domain/time';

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

/** The meetings start in the future. Their agendas read `Meeting N`, from N=1 for the latest. */
export async function createCancelledMeetings(fixture, meetingCount) {
  const latestStartAt = Date.now() + DAY_MS + meetingCount * HOUR_MS;

  for (let index = 0; index < meetingCount; index += 1) {
    const fields = { startAt: latestStartAt - index * HOUR_MS, agenda: `Meeting ${index + 1}` };
    await cancelMeeting(fixture, await createRequestedMeeting(fixture, fields));
  }
}
