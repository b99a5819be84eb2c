import {
  cancelMeeting,
  createApprovedMeeting,
  createRequestedMeeting,
  declineMeeting,
} from '@/dev/backend/meeting-fixture';
import { createSupervisionFixture } from '@/dev/backend/supervision-fixture';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { BOOKED_AT, BOOKING, START_AT } from '@/tests/support/meeting-times';
import { getRecord, listRecords } from '@/tests/support/records';

let fixture;

beforeEach(async () => {
  fixture = await createSupervisionFixture();
});

function bookMeeting(options = {}) {
  return createRequestedMeeting(fixture, { ...BOOKING, ...options });
}

it('stores a booking as requested', async () => {
  const meeting = await bookMeeting({ mode: 'virtual' });

  expect(meeting).toEqual({
    id: expect.any(String),
    supervisionId: fixture.supervisionId,
    memberIds: [fixture.student.uid, fixture.lecturer.uid],
    version: 1,
    startAt: START_AT,
    endAt: START_AT + 30 * MINUTE_MS,
    durationMin: 30,
    mode: 'virtual',
    location: null,
    videoLink: 'https://meet.example/abc',
    agenda: 'Sampling',
    status: 'requested',
    declineReason: null,
    minutes: null,
    logEntryId: null,
    updatedAt: BOOKED_AT,
  });
});

it('notifies only the lecturer', async () => {
  const meeting = await bookMeeting();

  expect(await listRecords('notifications', { refId: meeting.id })).toMatchObject([
    { userId: fixture.lecturer.uid, type: 'meeting_update' },
  ]);
});

it('writes an event that quotes the agenda', async () => {
  const meeting = await bookMeeting();

  expect(await listRecords('activityEvents', { refId: meeting.id })).toMatchObject([
    { type: 'meeting', summary: 'Meeting requested for Wed 13 Jan, 03:00', excerpt: 'Sampling' },
  ]);
});

it('sets lastStudentActivityAt', async () => {
  await bookMeeting();

  const supervision = await getRecord('supervisions', fixture.supervisionId);
  expect(supervision.lastStudentActivityAt).toBe(BOOKED_AT);
});

it.each([0, HOUR_MS / 2])('rejects a start %i ms behind the server clock', async (offsetMs) => {
  const booking = bookMeeting({ startAt: BOOKED_AT - offsetMs });

  await expect(booking).rejects.toMatchObject({ reason: 'time_in_past' });
});

it('rejects a virtual meeting without a link', async () => {
  const booking = bookMeeting({ mode: 'virtual', videoLink: null });

  await expect(booking).rejects.toMatchObject({ reason: 'invalid_input' });
});

describe('overlap', () => {
  it('identifies the overlapping meeting in the error details', async () => {
    const { id } = await createApprovedMeeting(fixture, BOOKING);

    const booking = bookMeeting({ startAt: START_AT - 15 * MINUTE_MS });

    await expect(booking).rejects.toMatchObject({
      reason: 'meeting_overlap',
      details: { meetingId: id },
    });
  });

  it.each([
    [60, '00:15'],
    [180, '02:29'],
  ])('blocks, with %i minutes from 23:30, %s on the next day', async (durationMin, time) => {
    await bookMeeting({ startAt: Date.parse('2027-01-13T23:30+07:00'), durationMin });

    const booking = bookMeeting({ startAt: Date.parse(`2027-01-14T${time}+07:00`) });

    await expect(booking).rejects.toMatchObject({ reason: 'meeting_overlap' });
  });

  it('rejects the time of a declined meeting', async () => {
    await declineMeeting(fixture, await bookMeeting(), BOOKING);

    await expect(bookMeeting()).rejects.toMatchObject({ reason: 'meeting_overlap' });
  });

  it('accepts the time of a cancelled meeting', async () => {
    await cancelMeeting(fixture, await bookMeeting(), BOOKING);

    await expect(bookMeeting()).resolves.toMatchObject({ status: 'requested' });
  });

  it('accepts a meeting that starts when another ends', async () => {
    const { endAt } = await bookMeeting();

    await expect(bookMeeting({ startAt: endAt })).resolves.toMatchObject({ status: 'requested' });
  });

  it('leaves one meeting after 20 concurrent overlapping bookings', async () => {
    const startTimes = Array.from({ length: 20 }, (_, index) => START_AT + index * MINUTE_MS);

    const results = await Promise.allSettled(startTimes.map((startAt) => bookMeeting({ startAt })));

    const errors = results.flatMap((result) => result.reason ?? []);
    expect(errors).toMatchObject(Array(19).fill({ reason: 'meeting_overlap' }));
    expect(await listRecords('meetings')).toHaveLength(1);
  });
});
