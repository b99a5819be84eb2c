import { HOUR_MS } from '@/domain/time';
import { getDayEntries, groupEntriesByDay, selectDotTypes } from '@/lib/calendar/calendar-entries';
import { BOOKED_AT as NOW, buildMeeting } from '@/tests/support/meeting-times';

it("orders a day's meetings and deadlines by time", () => {
  const meetings = [
    buildMeeting('a', 'approved', 3 * HOUR_MS),
    buildMeeting('b', 'done', -HOUR_MS),
  ];
  const chapters = [{ status: 'needs_revision', revisionDeadline: NOW + HOUR_MS }];

  const entries = getDayEntries(groupEntriesByDay(meetings, chapters, NOW), NOW);

  expect(entries.map(({ type }) => type)).toEqual(['done', 'deadline', 'approved']);
});

it("groups by the phone's day, not the UTC day", () => {
  const meeting = buildMeeting('after-midnight', 'approved', 17 * HOUR_MS);

  expect([...groupEntriesByDay([meeting], [], NOW).keys()]).toEqual(['2027-01-12']);
});

it('omits declined, cancelled and unanswered meetings', () => {
  const meetings = [
    buildMeeting('a', 'declined', HOUR_MS),
    buildMeeting('b', 'cancelled', HOUR_MS),
    buildMeeting('c', 'requested', -HOUR_MS),
  ];

  expect(groupEntriesByDay(meetings, [], NOW).size).toBe(0);
});

it('keeps a dot for a deadline on a day with many meetings', () => {
  const entries = [...Array(5).fill({ type: 'approved' }), { type: 'deadline' }];

  expect(selectDotTypes(entries)).toEqual(['approved', 'deadline', 'approved']);
});
