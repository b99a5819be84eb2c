import { createDoneMeeting } from '@/dev/backend/meeting-fixture';
import { createSupervisionFixture } from '@/dev/backend/supervision-fixture';
import { runCommandAs } from '@/dev/backend/test-user';
import { DAY_MS } from '@/domain/time';
import { captureScreen, test } from '@/tests/support/browser-test';
import { setSupervisionStatus } from '@/tests/support/supervision-status';

const CONSULTATIONS = [
  { topic: 'Research stages', advice: 'Draw them as one diagram' },
  { topic: 'Related work', advice: 'Compare in one table' },
  { topic: ''.padEnd(200, 'Choice of model and baseline, '), advice: 'Start small. '.repeat(20) },
  { topic: 'Problem statement', advice: 'Limit to three diseases' },
  { topic: 'Background', advice: null },
  { topic: 'Topic and title', advice: 'Topic agreed' },
];

async function createLogFixture() {
  const fixture = await createSupervisionFixture();
  const { lecturer, supervisionId } = fixture;

  for (const [index, consultation] of CONSULTATIONS.entries()) {
    const heldAt = Date.now() - (index + 1) * 14 * DAY_MS;
    const input = { ...consultation, supervisionId, heldAt };
    await runCommandAs(lecturer, 'createUnplannedLogEntry', input, { now: heldAt });
  }
  await createDoneMeeting(fixture, { agenda: 'Data augmentation' });

  return fixture;
}

test("student's supervision log", async ({ openApp, t }) => {
  const fixture = await createLogFixture();
  const page = await openApp(fixture.student, `/supervisions/${fixture.supervisionId}/log`);

  await page.getByText(t('supervisionLog.notSignedYet')).waitFor();
  await captureScreen(page, 'log-student');

  await setSupervisionStatus(fixture, 'archived', fixture.student);
  await page.getByText(t('supervisionLog.notSigned'), { exact: true }).waitFor();
  await page.context().setOffline(true);
  await page.getByText(t('common.offlineBanner')).last().waitFor();
  await captureScreen(page, 'log-read-only-offline');
});

test("lecturer's supervision log", async ({ openApp, t }) => {
  const { lecturer, supervisionId } = await createLogFixture();
  const page = await openApp(lecturer, `/supervisions/${supervisionId}/log`);

  await page.getByText('Data augmentation').waitFor();
  await captureScreen(page, 'log-lecturer');

  await page.getByText('Research stages').click();
  await page.getByText(t('supervisionLog.signedInApp')).waitFor();
  await captureScreen(page, 'log-entry');
});

test('empty supervision log and its forms', async ({ openApp, t }) => {
  const { lecturer, supervisionId } = await createSupervisionFixture();
  const page = await openApp(lecturer, `/supervisions/${supervisionId}/log`);

  await page.getByText(t('supervisionLog.emptyTitle')).waitFor();
  await captureScreen(page, 'log-empty');

  await page.getByText(t('supervisionLog.addConsultation')).click();
  await page.getByRole('button', { name: t('supervisionLog.addAndSign') }).click();
  await page.getByText(t('validation.required')).waitFor();
  await captureScreen(page, 'log-new-entry');

  await page.getByRole('button', { name: t('common.close') }).click();
  await page.getByRole('button', { name: t('supervisionLog.changeRequiredCount') }).click();
  await page.getByText(t('supervisionLog.requiredCountHint')).waitFor();
  await captureScreen(page, 'log-required-count');
});
