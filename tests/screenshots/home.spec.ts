import { TZDate } from '@date-fns/tz/date';
import { set } from 'date-fns/set';

import {
  completeChapter,
  createChapter,
  requestRevision,
  uploadDraft,
} from '@/dev/backend/chapter-fixture';
import { createApprovedMeeting, createRequestedMeeting } from '@/dev/backend/meeting-fixture';
import {
  createLecturer,
  createStudent,
  createSupervisionFixture,
  linkStudent,
} from '@/dev/backend/supervision-fixture';
import { BROWSER_OPTIONS } from '@/dev/browser/browser-options';
import { DAY_MS } from '@/domain/time';
import { captureScreen, test } from '@/tests/support/browser-test';
import { setSupervisionStatus } from '@/tests/support/supervision-status';

const LONGEST_TITLE =
  'Analisis pengaruh kualitas layanan, persepsi harga, dan kepercayaan terhadap loyalitas pengguna dompet digital dengan kepuasan sebagai variabel mediasi pada mahasiswa perguruan tinggi di Kota Makassar';
const MEETING_DAY = new TZDate(Date.now() + 2 * DAY_MS, BROWSER_OPTIONS.timezoneId);
const START_AT = set(MEETING_DAY, { hours: 10, minutes: 0, seconds: 0 }).getTime();

async function createProgressFixture() {
  const fixture = await createSupervisionFixture({
    thesisTitle: 'Detecting rice leaf disease from phone photos with lightweight CNNs',
  });
  const createDraft = async (title) => uploadDraft(await createChapter(fixture, { title }));

  await completeChapter(await createDraft('Introduction'));
  await completeChapter(await createDraft('Literature Review'));
  await requestRevision(await createDraft('Research Method'), { notes: [{}, {}] });
  await createDraft('Results and Discussion');
  await createChapter(fixture, { title: 'Conclusion' });
  await createApprovedMeeting(fixture, { startAt: START_AT, agenda: 'Sampling and dataset split' });
  return fixture;
}

function clickButton(page, name) {
  return page.getByRole('button', { name }).click();
}

test('link supervision', async ({ openApp, t }) => {
  const student = await createStudent();
  const page = await openApp(student);

  await page.getByLabel(t('invites.code')).pressSequentially('k7m 4q');
  await captureScreen(page, 'home-link');

  await page.getByLabel(t('invites.code')).press('0');
  await page.getByLabel(t('supervisions.thesisTitle')).fill('Detecting rice leaf disease');
  await clickButton(page, t('supervisions.link.submit'));
  await page.getByText(t('errors.command.invalid_invite_code')).waitFor();
  await captureScreen(page, 'home-link-error');

  await createSupervisionFixture({ student });
  await page.getByText(t('chapters.addFirstTitle')).waitFor();
  await captureScreen(page, 'home-dashboard-empty');
});

test('dashboard', async ({ openApp, t }) => {
  const { student } = await createProgressFixture();
  const page = await openApp(student);

  await page.getByText('Sampling and dataset split').waitFor();
  await captureScreen(page, 'home-dashboard');

  await page.getByText('Conclusion').evaluate((element) => element.scrollIntoView());
  await clickButton(page, t('dashboard.quickAdd'));
  await captureScreen(page, 'home-dashboard-quick-add');

  await page.goto('/supervisions/new');
  await page.getByRole('checkbox').waitFor();
  await captureScreen(page, 'home-link-second');
});

test('ended supervision', async ({ openApp, t }) => {
  const { student } = await createSupervisionFixture();
  const lecturer = await createLecturer({ fullName: 'Prof. Dr. Ir. Budi Santoso, M.Eng.' });
  const fixture = await createSupervisionFixture({ student, lecturer, thesisTitle: LONGEST_TITLE });
  await setSupervisionStatus(await createChapter(fixture), 'archived');
  const page = await openApp(student);

  await clickButton(page, t('supervisions.switch'));
  await captureScreen(page, 'home-switch');

  await page.getByRole('radio', { name: 'Budi Santoso' }).click();
  await page.getByText('Research Method').waitFor();
  await page.context().setOffline(true);
  await page.getByText(t('common.offlineBanner')).waitFor();
  await captureScreen(page, 'home-dashboard-read-only-offline');
});

test('students', async ({ openApp, t }) => {
  const { lecturer } = await createProgressFixture();
  const now = Date.now() - 19 * DAY_MS;
  const atRisk = await linkStudent(lecturer, 'Bagas Pratama', { now, thesisTitle: LONGEST_TITLE });
  await requestRevision(await createChapter(atRisk), { now });
  const requester = await linkStudent(lecturer, 'I Gusti Ngurah Made Dwipayana Putra');
  await createRequestedMeeting(requester, { startAt: START_AT + DAY_MS, mode: 'virtual' });
  await setSupervisionStatus(await linkStudent(lecturer, 'Yohanes'), 'completed');
  const page = await openApp(lecturer);

  await page.getByText('Bagas Pratama').waitFor();
  await captureScreen(page, 'home-students');

  await clickButton(page, 'Ayu Lestari');
  await captureScreen(page, 'home-review-mode');

  await page.goBack();
  await page.getByLabel(t('students.search')).fill('yohanes');
  await captureScreen(page, 'home-students-no-match');

  await page.getByRole('tab', { name: t('students.filter.ended') }).click();
  await captureScreen(page, 'home-students-ended');

  await clickButton(page, 'Yohanes');
  await page.getByText(t('chapters.emptyEndedMessage')).waitFor();
  await captureScreen(page, 'home-review-mode-ended');
});

test('no students', async ({ openApp, t }) => {
  const page = await openApp(await createLecturer());

  await page.getByText(t('students.noActiveTitle')).waitFor();
  await captureScreen(page, 'home-students-empty');
});

test('invites', async ({ openApp, t }) => {
  const { lecturer } = await createSupervisionFixture();
  const page = await openApp(lecturer, '/invites');

  await clickButton(page, t('invites.newCode'));
  await page.getByLabel(t('invites.studentName')).fill('Nur Halimah');
  await captureScreen(page, 'home-invite-new');

  await clickButton(page, t('invites.generate'));
  await page.getByRole('button', { name: t('invites.share') }).waitFor();
  await captureScreen(page, 'home-invites');
});
