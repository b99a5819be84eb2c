import { createRequestedMeeting } from '@/dev/backend/meeting-fixture';
import { createStudent, createSupervisionFixture } from '@/dev/backend/supervision-fixture';
import { runCommandAs } from '@/dev/backend/test-user';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { BOOKED_AT, BOOKING, START_AT } from '@/tests/support/meeting-times';
import { getRecord } from '@/tests/support/records';

const SECOND_START_AT = START_AT + 30 * MINUTE_MS;

const venue = { mode: 'in_person', location: 'Room C-101', videoLink: null };
const window = { weekday: 3, startMinute: 600, endMinute: 720, slotDurationMin: 30, ...venue };
const officeHours = { timeZone: 'Asia/Jakarta', windows: [window] };

let fixture;

beforeEach(async () => {
  const student = await createStudent({ timeZone: 'Asia/Makassar' });
  fixture = await createSupervisionFixture({ student });
  await runCommandAs(fixture.lecturer, 'saveOfficeHours', officeHours);
});

async function listSlots({ caller = fixture.student, now = BOOKED_AT, ...fields } = {}) {
  const input = { supervisionId: fixture.supervisionId, ...fields };
  const { availableSlots } = await runCommandAs(caller, 'listAvailableSlots', input, { now });
  return availableSlots;
}

describe('saveOfficeHours', () => {
  it("stores the windows and their time zone under the lecturer's uid", async () => {
    expect(await getRecord('officeHours', fixture.lecturer.uid)).toMatchObject(officeHours);
  });

  it('replaces the earlier windows', async () => {
    await runCommandAs(fixture.lecturer, 'saveOfficeHours', { ...officeHours, windows: [] });

    expect(await listSlots()).toEqual([]);
  });

  it('rejects an expectedUpdatedAt that predates the stored record', async () => {
    const { updatedAt } = await getRecord('officeHours', fixture.lecturer.uid);
    const input = { ...officeHours, expectedUpdatedAt: updatedAt - 1 };

    const command = runCommandAs(fixture.lecturer, 'saveOfficeHours', input);

    await expect(command).rejects.toMatchObject({ reason: 'version_conflict' });
  });

  it('rejects a student', async () => {
    const command = runCommandAs(fixture.student, 'saveOfficeHours', officeHours);

    await expect(command).rejects.toMatchObject({ reason: 'forbidden' });
  });

  it('rejects an unknown time zone', async () => {
    const input = { ...officeHours, timeZone: 'Asia/Bandung' };

    const command = runCommandAs(fixture.lecturer, 'saveOfficeHours', input);

    await expect(command).rejects.toMatchObject({ reason: 'invalid_input' });
  });
});

describe('listAvailableSlots', () => {
  it("returns the lecturer's instants to a student in another time zone", async () => {
    const [firstSlot] = await listSlots();

    expect(firstSlot).toEqual({ startAt: START_AT, durationMin: 30, ...venue });
  });

  it('returns no slots for a lecturer without office hours', async () => {
    const { student, supervisionId } = await createSupervisionFixture();

    expect(await listSlots({ caller: student, supervisionId })).toEqual([]);
  });

  it.each(['lecturer', 'student'])(
    "omits a meeting of the %s's other supervision",
    async (role) => {
      const otherFixture = await createSupervisionFixture({ [role]: fixture[role] });
      await createRequestedMeeting(otherFixture, BOOKING);

      const [firstSlot] = await listSlots();

      expect(firstSlot).toEqual({ startAt: SECOND_START_AT, durationMin: 30, ...venue });
    },
  );

  it('omits the rest of a meeting that has started', async () => {
    const startAt = START_AT - 2 * HOUR_MS;
    await createRequestedMeeting(fixture, { ...BOOKING, startAt, durationMin: 150 });

    const [firstSlot] = await listSlots({ now: START_AT - MINUTE_MS });

    expect(firstSlot.startAt).toBe(SECOND_START_AT);
  });

  it('offers the time of excludedMeetingId', async () => {
    const meeting = await createRequestedMeeting(fixture, BOOKING);

    const [firstSlot] = await listSlots({ excludedMeetingId: meeting.id });

    expect(firstSlot.startAt).toBe(START_AT);
  });

  it('ignores an excludedMeetingId of another student', async () => {
    const otherFixture = await createSupervisionFixture({ lecturer: fixture.lecturer });
    const meeting = await createRequestedMeeting(otherFixture, BOOKING);

    const [firstSlot] = await listSlots({ excludedMeetingId: meeting.id });

    expect(firstSlot.startAt).toBe(SECOND_START_AT);
  });

  it('rejects a non-member', async () => {
    const caller = await createStudent();

    await expect(listSlots({ caller })).rejects.toMatchObject({ reason: 'not_found' });
  });
});
