import { expect } from '@playwright/test';

import { createSupervisionFixture } from '@/dev/backend/supervision-fixture';
import { test } from '@/tests/support/browser-test';
import { createStatusEvents, listDescendingTimestamps } from '@/tests/support/history-fixture';

test('scrolling loads each page of History down to the oldest event', async ({ openApp }) => {
  const fixture = await createSupervisionFixture();
  await createStatusEvents(fixture, listDescendingTimestamps(Date.now(), 100));
  const page = await openApp(fixture.student, `/supervisions/${fixture.supervisionId}/history`);
  await page.getByText('Chapter 1 added').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    expect(await page.getByText('Chapter 100 added').isVisible()).toBe(true);
  }).toPass();
});
