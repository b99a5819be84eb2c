import { expect } from '@playwright/test';

import { createRequestedMeeting } from '@/dev/backend/meeting-fixture';
import { createSupervisionFixture } from '@/dev/backend/supervision-fixture';
import { DAY_MS } from '@/domain/time';
import { test } from '@/tests/support/browser-test';
import { createCancelledMeetings } from '@/tests/support/meeting-data';

test('scrolling loads each page of Past down to the oldest meeting', async ({ openApp }) => {
  const fixture = await createSupervisionFixture();
  await createRequestedMeeting(fixture, { now: Date.now() - 3 * DAY_MS });
  await createCancelledMeetings(fixture, 41);
  const page = await openApp(fixture.student, '/meetings');
  await page.getByRole('tab', { name: 'Past' }).click();
  await page.getByText('Meeting 1', { exact: true }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    expect(await page.getByText('Not answered').isVisible()).toBe(true);
  }).toPass();

  await expect(page.getByText('Meeting 41')).toBeVisible();
});
