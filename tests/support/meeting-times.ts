import { MINUTE_MS } from '@/domain/time';

export const BOOKED_AT = Date.parse('2027-01-11T08:00+07:00');
export const START_AT = Date.parse('2027-01-13T10:00+07:00');

/** Options for the meeting fixtures: booked on a Monday for Wednesday at 10:00 in Jakarta. */
export const BOOKING = { now: BOOKED_AT, startAt: START_AT };

/** An in-memory meeting of 30 minutes that starts `offsetMs` after `BOOKED_AT`. */
export function buildMeeting(id, status, offsetMs) {
  const startAt = BOOKED_AT + offsetMs;
  return { id, status, version: 1, startAt, endAt: startAt + 30 * MINUTE_MS };
}
