import { createChapter, requestRevision } from '@/dev/backend/chapter-fixture';
import {
  createApprovedMeeting,
  createDoneMeeting,
  createRequestedMeeting,
  declineMeeting,
} from '@/dev/backend/meeting-fixture';
import { createStudent, createSupervisionFixture } from '@/dev/backend/supervision-fixture';
import { runCommandAs } from '@/dev/backend/test-user';
import { waitForText } from '@/tests/support/browser-actions';
import { captureScreen, test } from '@/tests/support/browser-test';
import { getJakartaTimestamp, getMeetingUrl, saveOfficeHours } from '@/tests/support/meeting-data';
import { setSupervisionStatus } from '@/tests/support/supervision-status';

const LONG_AGENDA =
  'First results of the baseline model, the split of the dataset across the four districts, and whether the augmentation experiments belong in the method chapter or in the discussion of the results section';

async function createMeetingsFixture() {
  const now = getJakartaTimestamp(-60, '08:00');
  const fixture = await createSupervisionFixture({ now });
  const { lecturer } = fixture;
  const student = await createStudent({ fullName: 'Nur Halimah' });
  const otherFixture = await createSupervisionFixture({ student, lecturer, now });

  const requestStartAt = getJakartaTimestamp(4, '09:00');
  await createRequestedMeeting(fixture, { startAt: requestStartAt, agenda: LONG_AGENDA });
  await createApprovedMeeting(otherFixture, { startAt: requestStartAt, agenda: 'Related work' });
  const approved = await createApprovedMeeting(fixture, {
    startAt: getJakartaTimestamp(1, '10:00'),
    mode: 'virtual',
  });
  await declineMeeting(
    fixture,
    await createRequestedMeeting(fixture, { startAt: getJakartaTimestamp(2, '13:00') }),
  );
  await createRequestedMeeting(fixture, { startAt: getJakartaTimestamp(-9, '08:00'), now });
  await createDoneMeeting(fixture, {
    startAt: getJakartaTimestamp(-3, '10:00'),
    agenda: 'Data augmentation',
  });
  const signed = await createDoneMeeting(otherFixture, {
    startAt: getJakartaTimestamp(-2, '11:00'),
  });
  await runCommandAs(lecturer, 'createLogEntry', { meetingId: signed.id });
  await requestRevision(await createChapter(fixture), {
    revisionDeadline: getJakartaTimestamp(4, '23:59'),
  });
  await saveOfficeHours(lecturer, [{ weekday: 3, endMinute: 720 }]);

  return { ...fixture, approved };
}

function getFirstButton(page, name) {
  return page.getByRole('button', { name }).first();
}

async function captureAfterText(page, text, name) {
  await waitForText(page, text);
  await captureScreen(page, name);
}

test("a lecturer's meetings", async ({ openApp, t }) => {
  const { lecturer } = await createMeetingsFixture();
  const page = await openApp(lecturer, '/meetings');
  await captureAfterText(page, t('meetings.list.requests'), 'meetings-lecturer');

  await getFirstButton(page, t('meetings.calendar.deadlineCount', { count: 1 })).click();
  await captureAfterText(page, 'Research Method', 'meetings-month');
  await page.goBack();

  await getFirstButton(page, LONG_AGENDA).click();
  await captureAfterText(page, t('meetings.form.agenda'), 'meetings-detail-request');

  await getFirstButton(page, t('meetings.actions.decline')).click();
  await captureAfterText(page, t('meetings.decline.label'), 'meetings-decline');

  await page.goto('/meetings');
  await page.getByRole('tab', { name: t('meetings.past') }).click();
  await captureAfterText(page, t('meetings.list.unsigned'), 'meetings-lecturer-past');

  await getFirstButton(page, 'Data augmentation').click();
  await captureAfterText(page, t('meetings.detail.noMinutes'), 'meetings-detail-done');

  await getFirstButton(page, t('meetings.detail.addMinutes')).click();
  await captureAfterText(page, t('meetings.minutes.hint'), 'meetings-minutes');
});

test("a student's meetings", async ({ openApp, t }) => {
  const fixture = await createMeetingsFixture();
  const page = await openApp(fixture.student, '/meetings');
  await captureAfterText(page, t('meetings.list.requests'), 'meetings-student');

  await page.getByRole('tab', { name: t('meetings.past') }).click();
  await captureAfterText(page, t('meetings.status.declined'), 'meetings-student-past');

  await page
    .getByRole('button', { name: t('meetings.actions.editToResend') })
    .last()
    .click();
  await getFirstButton(page.getByRole('dialog'), t('meetings.form.resend')).click();
  await captureAfterText(page, t('meetings.form.checkStart'), 'meetings-edit-past-start');

  await page.goto(getMeetingUrl(fixture.approved));
  await captureAfterText(page, t('meetings.actions.join'), 'meetings-detail-approved');

  await getFirstButton(page, t('meetings.actions.edit')).click();
  await captureAfterText(page, t('meetings.form.reapprovalHint'), 'meetings-edit');

  await declineMeeting(fixture, fixture.approved);
  await getFirstButton(page.getByRole('dialog'), t('meetings.form.resend')).click();
  await captureAfterText(page, t('errors.command.version_conflict'), 'meetings-edit-conflict');

  await setSupervisionStatus(fixture, 'archived');
  await page.goto(`/supervisions/${fixture.supervisionId}/meetings`);
  await page.getByRole('tab', { name: t('meetings.past') }).click();
  await captureAfterText(page, t('meetings.status.cancelled'), 'meetings-read-only');
});

test('booking', async ({ openApp, t }) => {
  const fixture = await createSupervisionFixture();
  await saveOfficeHours(fixture.lecturer, [{ weekday: 3, slotDurationMin: 20 }]);
  const page = await openApp(fixture.student, '/meetings');
  await captureAfterText(page, t('meetings.list.noUpcomingTitle'), 'meetings-empty');

  await getFirstButton(page, t('meetings.book')).click();
  await page.getByRole('radio', { name: t('meetings.mode.virtual') }).click();
  await page.getByLabel(t('meetings.form.agenda')).fill('First results of the baseline model');
  await getFirstButton(page, t('meetings.form.send')).click();
  await page.getByRole('radio', { name: '09:20' }).first().waitFor();
  await captureAfterText(page, t('meetings.validation.videoLinkInvalid'), 'meetings-book');

  await createApprovedMeeting(fixture, { startAt: getJakartaTimestamp(1, '10:00') });
  await page.getByLabel(t('meetings.form.videoLink')).fill('https://meet.example/abc');
  await getFirstButton(page, t('meetings.form.send')).click();
  await captureAfterText(page, t('meetings.form.overlapTitle'), 'meetings-book-overlap');

  await page.getByRole('radio', { name: '09:20' }).first().click();
  await page.context().setOffline(true);
  await getFirstButton(page, t('meetings.form.send')).click();
  await captureAfterText(page, t('errors.offline'), 'meetings-book-offline');
});

test('office hours', async ({ openApp, t }) => {
  const { lecturer } = await createSupervisionFixture();
  const page = await openApp(lecturer, '/office-hours');
  await captureAfterText(page, t('officeHours.emptyTitle'), 'office-hours-empty');

  const virtualWindow = { weekday: 5, mode: 'virtual', videoLink: 'https://meet.example/sri' };
  await saveOfficeHours(lecturer, [virtualWindow, { weekday: 3, endMinute: 720 }], 'Asia/Makassar');
  await captureAfterText(page, 'Room B-204', 'office-hours');

  await getFirstButton(page, 'Room B-204').click();
  await captureAfterText(page, t('officeHours.delete'), 'office-hours-edit');
});
