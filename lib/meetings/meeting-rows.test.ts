import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { buildPastRows, buildUpcomingRows } from '@/lib/meetings/meeting-rows';
import { BOOKED_AT as NOW, buildMeeting } from '@/tests/support/meeting-times';

function listPastRowIds(sources) {
  const defaults = { closedMeetings: [], openMeetings: [], unsignedMeetings: [] };
  return buildPastRows({ ...defaults, hasOlderPages: false, ...sources }, NOW).map(({ id }) => id);
}

describe('buildUpcomingRows', () => {
  it('lists requests first, then approved meetings by day', () => {
    const meetings = [
      buildMeeting('tomorrow', 'approved', DAY_MS),
      buildMeeting('later', 'approved', 2 * HOUR_MS),
      buildMeeting('request', 'requested', 3 * DAY_MS),
      buildMeeting('ongoing', 'approved', -MINUTE_MS),
    ];

    const rowIds = buildUpcomingRows(meetings, NOW).map(({ id }) => id);

    expect(rowIds).toEqual([
      'requests',
      'request',
      '2027-01-11',
      'ongoing',
      'later',
      '2027-01-12',
      'tomorrow',
    ]);
  });

  it('omits a request that has started and an approved meeting that has ended', () => {
    const meetings = [
      buildMeeting('unanswered', 'requested', 0),
      buildMeeting('ended', 'approved', -30 * MINUTE_MS),
    ];

    expect(buildUpcomingRows(meetings, NOW)).toEqual([]);
  });
});

describe('buildPastRows', () => {
  const done = buildMeeting('done', 'done', -2 * DAY_MS);

  it('merges the open meetings that are over, newest first', () => {
    const openMeetings = [
      buildMeeting('unanswered', 'requested', -3 * DAY_MS),
      buildMeeting('ended', 'approved', -HOUR_MS),
      buildMeeting('upcoming', 'approved', HOUR_MS),
    ];

    const rowIds = listPastRowIds({ closedMeetings: [done], openMeetings });

    expect(rowIds).toEqual(['ended', 'done', 'unanswered']);
  });

  it('omits an unanswered request that is older than the loaded pages', () => {
    const openMeetings = [buildMeeting('unanswered', 'requested', -3 * DAY_MS)];

    const rowIds = listPastRowIds({ closedMeetings: [done], openMeetings, hasOlderPages: true });

    expect(rowIds).toEqual(['done']);
  });

  it('lists an unsigned meeting first and only once', () => {
    const closedMeetings = [buildMeeting('cancelled', 'cancelled', DAY_MS), done];

    const rowIds = listPastRowIds({ closedMeetings, unsignedMeetings: [done] });

    expect(rowIds).toEqual(['unsigned', 'done', 'others', 'cancelled']);
  });

  it('omits a stale declined copy of a meeting that is requested again', () => {
    const declined = buildMeeting('meeting', 'declined', DAY_MS);
    const openMeetings = [{ ...declined, status: 'requested', version: 2 }];

    expect(listPastRowIds({ closedMeetings: [declined], openMeetings })).toEqual([]);
  });
});
