import { TZDate } from '@date-fns/tz/date';
import { addDays } from 'date-fns/addDays';

import { SCHEDULED_MEETING_STATUSES, type Meeting } from '@/domain/meetings/meeting';
import { areTimesOverlapping, isBlockingMeeting } from '@/domain/meetings/meeting-overlap';
import type {
  OfficeHours,
  OfficeHoursSlot,
  OfficeHoursWindow,
} from '@/domain/office-hours/office-hours';
import { MINUTE_MS } from '@/domain/time';

const SEARCH_DAY_COUNT = 28;
const MAX_AVAILABLE_SLOT_COUNT = 40;

function getTimestampAtMinute(day: TZDate, minute: number): number {
  const date = new TZDate(
    day.getFullYear(),
    day.getMonth(),
    day.getDate(),
    0,
    minute,
    day.timeZone,
  );
  return date.getTime();
}

function listWindowSlots(window: OfficeHoursWindow, day: TZDate): OfficeHoursSlot[] {
  const { slotDurationMin: durationMin, mode, location, videoLink } = window;
  const durationMs = durationMin * MINUTE_MS;
  const firstStartAt = getTimestampAtMinute(day, window.startMinute);
  const lastStartAt = getTimestampAtMinute(day, window.endMinute) - durationMs;

  const slots: OfficeHoursSlot[] = [];
  for (let startAt = firstStartAt; startAt <= lastStartAt; startAt += durationMs) {
    slots.push({ startAt, durationMin, mode, location, videoLink });
  }
  return slots;
}

/** Lists the slots of the next `SEARCH_DAY_COUNT` days, earliest first. */
export function listFutureSlots(
  { timeZone, windows }: OfficeHours,
  now: number,
): OfficeHoursSlot[] {
  const today = new TZDate(now, timeZone);
  const days = Array.from({ length: SEARCH_DAY_COUNT }, (_, index) => addDays(today, index));

  const slots = days.flatMap((day) =>
    windows
      .filter((window) => window.weekday === day.getDay())
      .flatMap((window) => listWindowSlots(window, day)),
  );

  return slots
    .filter((slot) => now < slot.startAt)
    .sort((first, second) => first.startAt - second.startAt);
}

function isBlockingSlots(meeting: Meeting, studentId: string): boolean {
  const isOwnMeeting = meeting.memberIds.includes(studentId);
  return isOwnMeeting
    ? isBlockingMeeting(meeting)
    : SCHEDULED_MEETING_STATUSES.includes(meeting.status);
}

/** `meetings` holds the lecturer's meetings and the student's, from all their supervisions. */
export function selectAvailableSlots(
  slots: OfficeHoursSlot[],
  meetings: Meeting[],
  studentId: string,
): OfficeHoursSlot[] {
  const blockingMeetings = meetings.filter((meeting) => isBlockingSlots(meeting, studentId));

  return slots
    .filter((slot) => !blockingMeetings.some((meeting) => areTimesOverlapping(meeting, slot)))
    .slice(0, MAX_AVAILABLE_SLOT_COUNT);
}
