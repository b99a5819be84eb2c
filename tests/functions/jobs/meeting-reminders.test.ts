import {
  approveMeeting,
  cancelMeeting,
  createApprovedMeeting,
  declineMeeting,
  updateMeeting,
} from '@/dev/backend/meeting-fixture';
import { createSupervisionFixture } from '@/dev/backend/supervision-fixture';
import { runCommandAs } from '@/dev/backend/test-user';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { renderEvent } from '@/functions/src/history/render-event';
import { runScheduledJobs } from '@/functions/src/jobs/run-scheduled-jobs';
import { BOOKING, START_AT } from '@/tests/support/meeting-times';
import { listRecords } from '@/tests/support/records';

const DUE_AT = START_AT - HOUR_MS;

let fixture;

beforeEach(async () => {
  fixture = await createSupervisionFixture();
});

function listSentReminders(filter = {}) {
  return listRecords('notifications', { type: 'meeting_reminder', ...filter });
}

function setReminderLeadMin(user, reminderLeadMin) {
  return runCommandAs(user, 'updateProfile', { reminderLeadMin }, BOOKING);
}

it('sends nothing before the lead time', async () => {
  await createApprovedMeeting(fixture, BOOKING);

  await runScheduledJobs(DUE_AT - 1);

  expect(await listSentReminders()).toEqual([]);
});

it("uses each member's own lead time", async () => {
  await setReminderLeadMin(fixture.lecturer, 15);
  const meeting = await createApprovedMeeting(fixture, BOOKING);

  await runScheduledJobs(DUE_AT);

  expect(await listSentReminders()).toMatchObject([
    { userId: fixture.student.uid, refId: meeting.id },
  ]);
});

it('sends each reminder once when two runs are concurrent', async () => {
  const meeting = await createApprovedMeeting(fixture, BOOKING);

  await Promise.all([runScheduledJobs(DUE_AT), runScheduledJobs(DUE_AT)]);

  const recipientIds = (await listSentReminders()).map((notification) => notification.userId);
  expect(recipientIds.toSorted()).toEqual(meeting.memberIds.toSorted());
});

it('reminds once, in the next run, after an approval inside the lead time', async () => {
  const now = START_AT - 10 * MINUTE_MS;
  await createApprovedMeeting(fixture, { ...BOOKING, now });

  await runScheduledJobs(now);
  await runScheduledJobs(now + MINUTE_MS);

  expect(await listSentReminders({ userId: fixture.student.uid })).toMatchObject([
    { createdAt: now },
  ]);
});

it.each([
  ['en', 'Asia/Jakarta', 'Reminder: meeting on Wed 13 Jan, 10:00'],
  ['id', 'Asia/Makassar', 'Pengingat: pertemuan pada Rab 13 Jan, 11:00'],
])('renders the start for locale=%s and timeZone=%s', async (locale, timeZone, expectedText) => {
  await createApprovedMeeting(fixture, BOOKING);

  await runScheduledJobs(DUE_AT);

  const [notification] = await listSentReminders();
  expect(renderEvent(notification, locale, timeZone)).toBe(expectedText);
});

describe('after the meeting changes', () => {
  const rescheduling = { ...BOOKING, startAt: START_AT + DAY_MS };

  it.each([
    ['moved', updateMeeting, rescheduling],
    ['cancelled', cancelMeeting, BOOKING],
    ['declined', declineMeeting, BOOKING],
  ])('sends no reminder for a %s meeting', async (_, runAction, options) => {
    await runAction(fixture, await createApprovedMeeting(fixture, BOOKING), options);

    await runScheduledJobs(DUE_AT);

    expect(await listSentReminders()).toEqual([]);
  });

  it('reminds at the new time once that is approved', async () => {
    const meeting = await createApprovedMeeting(fixture, BOOKING);
    await approveMeeting(fixture, await updateMeeting(fixture, meeting, rescheduling), BOOKING);

    await runScheduledJobs(DUE_AT);
    await runScheduledJobs(DUE_AT + DAY_MS);

    expect(await listSentReminders({ userId: fixture.student.uid })).toMatchObject([
      { createdAt: DUE_AT + DAY_MS },
    ]);
  });

  it('keeps the reminders for a new agenda', async () => {
    const meeting = await createApprovedMeeting(fixture, BOOKING);
    await updateMeeting(fixture, meeting, { ...BOOKING, agenda: 'Results' });

    await runScheduledJobs(DUE_AT);

    expect(await listSentReminders()).toHaveLength(2);
  });
});

describe('after reminderLeadMin changes', () => {
  it("moves only that user's pending reminder", async () => {
    await createApprovedMeeting(fixture, BOOKING);
    await setReminderLeadMin(fixture.student, 1440);

    await runScheduledJobs(START_AT - DAY_MS);

    expect(await listSentReminders()).toMatchObject([{ userId: fixture.student.uid }]);
  });

  it('does not repeat a sent reminder', async () => {
    await createApprovedMeeting(fixture, BOOKING);
    await runScheduledJobs(DUE_AT);
    await setReminderLeadMin(fixture.student, 15);

    await runScheduledJobs(START_AT - 15 * MINUTE_MS);

    expect(await listSentReminders({ userId: fixture.student.uid })).toHaveLength(1);
  });
});

describe('after scheduler downtime', () => {
  it('sends the reminders that are an hour overdue', async () => {
    await createApprovedMeeting(fixture, BOOKING);

    await runScheduledJobs(DUE_AT + HOUR_MS);

    expect(await listSentReminders()).toHaveLength(2);
  });

  it('discards the reminders of a meeting that has ended', async () => {
    const meeting = await createApprovedMeeting(fixture, BOOKING);

    await runScheduledJobs(meeting.endAt);

    expect(await listSentReminders()).toEqual([]);
    expect(await listRecords('reminders')).toEqual([]);
  });
});
