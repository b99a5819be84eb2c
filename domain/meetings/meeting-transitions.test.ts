import {
  canApproveMeeting,
  canCompleteMeeting,
  canEditMeeting,
  getStatusAfterEdit,
  isMeetingUnanswered,
  isMeetingUpcoming,
} from './meeting-transitions';

const STATUSES = ['requested', 'approved', 'declined', 'cancelled', 'done'];

const meeting = {
  startAt: Date.UTC(2027, 0, 13, 3, 0),
  endAt: Date.UTC(2027, 0, 13, 3, 30),
  durationMin: 30,
  mode: 'in_person',
};

const TIMES = {
  'before the start': meeting.startAt - 1,
  'at the start': meeting.startAt,
  'before the end': meeting.endAt - 1,
  'at the end': meeting.endAt,
};

it.each([
  [canApproveMeeting, 'before the start', ['requested']],
  [canApproveMeeting, 'at the start', []],
  [isMeetingUpcoming, 'before the start', ['requested', 'approved']],
  [isMeetingUpcoming, 'at the start', []],
  [canEditMeeting, 'before the start', ['requested', 'approved', 'declined']],
  [canEditMeeting, 'at the start', ['requested', 'declined']],
  [isMeetingUnanswered, 'before the start', []],
  [isMeetingUnanswered, 'at the start', ['requested']],
  [canCompleteMeeting, 'before the end', []],
  [canCompleteMeeting, 'at the end', ['approved']],
])('%p holds %s for %j', (predicate, time, expectedStatuses) => {
  const statuses = STATUSES.filter((status) => predicate({ ...meeting, status }, TIMES[time]));

  expect(statuses).toEqual(expectedStatuses);
});

it.each([
  ['approved', { startAt: meeting.endAt }, 'requested'],
  ['approved', { durationMin: 45 }, 'requested'],
  ['approved', { mode: 'virtual' }, 'requested'],
  ['approved', { agenda: 'Results' }, 'approved'],
  ['requested', { agenda: 'Results' }, 'requested'],
  ['declined', {}, 'requested'],
])('edits status=%s with %j to %s', (status, changes, expectedStatus) => {
  expect(getStatusAfterEdit({ ...meeting, status }, { ...meeting, ...changes })).toBe(
    expectedStatus,
  );
});
