import { findOverlappingMeeting, listConflictingMeetings } from './meeting-overlap';

function buildMeeting(time, changes = {}) {
  return {
    id: time,
    supervisionId: 'first',
    status: 'approved',
    startAt: Date.parse(`2027-01-13T${time}+07:00`),
    durationMin: 30,
    ...changes,
  };
}

describe('findOverlappingMeeting', () => {
  it.each(['09:31', '10:29'])('finds a meeting at %s for one at 10:00', (time) => {
    const meeting = buildMeeting(time);

    expect(findOverlappingMeeting(buildMeeting('10:00'), [meeting])).toBe(meeting);
  });

  it.each(['requested', 'approved', 'declined', 'done'])('counts status=%s', (status) => {
    const meeting = buildMeeting('10:15', { status });

    expect(findOverlappingMeeting(buildMeeting('10:00'), [meeting])).toBe(meeting);
  });

  it.each([
    ['a meeting that ends at the start', buildMeeting('09:30')],
    ['a meeting that starts at the end', buildMeeting('10:30')],
    ['a cancelled meeting', buildMeeting('10:15', { status: 'cancelled' })],
    ['another supervision', buildMeeting('10:15', { supervisionId: 'second' })],
    ['the candidate itself', buildMeeting('10:00')],
  ])('ignores %s', (_, meeting) => {
    expect(findOverlappingMeeting(buildMeeting('10:00'), [meeting])).toBeUndefined();
  });
});

describe('listConflictingMeetings', () => {
  it('lists only approved meetings of other supervisions at that time', () => {
    const conflictingMeeting = buildMeeting('10:15', { supervisionId: 'second' });
    const meetings = [
      conflictingMeeting,
      buildMeeting('10:00'),
      buildMeeting('10:30', { supervisionId: 'third' }),
      buildMeeting('10:10', { supervisionId: 'fourth', status: 'requested' }),
    ];

    expect(listConflictingMeetings(buildMeeting('10:00'), meetings)).toEqual([conflictingMeeting]);
  });
});
