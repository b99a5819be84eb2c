import { createSupervisionFixture } from '@/dev/backend/supervision-fixture';
import { captureScreen, test } from '@/tests/support/browser-test';

test('unavailable record', async ({ openApp, t }) => {
  const page = await openApp(null, '/unknown/path');

  await page.getByText(t('common.unavailableTitle')).waitFor();
  await captureScreen(page, 'general-unavailable');
});

test('thesis title sheet', async ({ openApp, t }) => {
  const { student, supervisionId } = await createSupervisionFixture();
  const page = await openApp(student, `/supervisions/${supervisionId}/edit`);

  await page.getByLabel(t('supervisions.thesisTitle')).waitFor();
  await captureScreen(page, 'general-thesis-title');

  await page.context().setOffline(true);
  await page.getByRole('button', { name: t('common.save') }).click();
  await page.getByText(t('errors.offline')).waitFor();
  await captureScreen(page, 'general-thesis-title-offline');
});
