import { listFutureSlots, selectAvailableSlots } from './available-slots';

const wednesdayWindow = { weekday: 3, startMinute: 600, endMinute: 690, slotDurationMin: 30 };

function listSlotStarts({
  windows = [wednesdayWindow],
  timeZone = 'Asia/Jakarta',
  now = '2027-01-11T00:00Z',
}) {
  const slots = listFutureSlots({ timeZone, windows }, Date.parse(now));
  return slots.map((slot) => new Date(slot.startAt).toISOString().replace(':00.000', ''));
}

describe('listFutureSlots', () => {
  it('divides a window into slots and repeats it weekly', () => {
    expect(listSlotStarts({}).slice(0, 4)).toEqual([
      '2027-01-13T03:00Z',
      '2027-01-13T03:30Z',
      '2027-01-13T04:00Z',
      '2027-01-20T03:00Z',
    ]);
  });

  it('omits slots that have started', () => {
    expect(listSlotStarts({ now: '2027-01-13T03:30Z' })[0]).toBe('2027-01-13T04:00Z');
  });

  it('omits a slot that would end after the window', () => {
    const windows = [{ ...wednesdayWindow, slotDurationMin: 60 }];

    expect(listSlotStarts({ windows }).slice(0, 2)).toEqual([
      '2027-01-13T03:00Z',
      '2027-01-20T03:00Z',
    ]);
  });

  it('sorts slots whatever the order of the windows', () => {
    const windows = [wednesdayWindow, { ...wednesdayWindow, startMinute: 480, endMinute: 510 }];

    expect(listSlotStarts({ windows })[0]).toBe('2027-01-13T01:00Z');
  });

  it('ends a window with endMinute=1440 at midnight', () => {
    const windows = [{ ...wednesdayWindow, startMinute: 1410, endMinute: 1440 }];

    expect(listSlotStarts({ windows }).slice(0, 2)).toEqual([
      '2027-01-13T16:30Z',
      '2027-01-20T16:30Z',
    ]);
  });

  it('takes the weekday from the time zone of the office hours', () => {
    expect(listSlotStarts({ timeZone: 'Pacific/Auckland' })[0]).toBe('2027-01-12T21:00Z');
  });

  it.each([
    ['starts', '2027-03-20T00:00Z', ['2027-03-21T09:00Z', '2027-03-28T08:00Z']],
    ['ends', '2027-10-23T00:00Z', ['2027-10-24T08:00Z', '2027-10-31T09:00Z']],
  ])('keeps the wall-clock time on the day that DST %s', (_, now, expectedStarts) => {
    const windows = [{ ...wednesdayWindow, weekday: 0, endMinute: 630 }];

    const starts = listSlotStarts({ windows, now, timeZone: 'Europe/Amsterdam' });

    expect(starts.slice(0, 2)).toEqual(expectedStarts);
  });

  it('offers no slot for the hour that DST skips', () => {
    const windows = [{ weekday: 0, startMinute: 60, endMinute: 240, slotDurationMin: 60 }];

    const starts = listSlotStarts({
      windows,
      now: '2027-03-27T00:00Z',
      timeZone: 'Europe/Amsterdam',
    });

    expect(starts.slice(0, 3)).toEqual([
      '2027-03-28T00:00Z',
      '2027-03-28T01:00Z',
      '2027-04-03T23:00Z',
    ]);
  });
});

describe('selectAvailableSlots', () => {
  const slot = { startAt: Date.UTC(2027, 0, 13, 3), durationMin: 30 };

  it.each([
    ['student', 'requested', 0],
    ['student', 'approved', 0],
    ['student', 'declined', 0],
    ['student', 'cancelled', 1],
    ['otherStudent', 'requested', 0],
    ['otherStudent', 'approved', 0],
    ['otherStudent', 'declined', 1],
    ['otherStudent', 'cancelled', 1],
  ])('with a meeting of %s in status=%s leaves %i slots', (studentId, status, expectedCount) => {
    const meeting = { ...slot, status, memberIds: [studentId, 'lecturer'] };

    expect(selectAvailableSlots([slot], [meeting], 'student')).toHaveLength(expectedCount);
  });
});
