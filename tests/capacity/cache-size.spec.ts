import { expect } from '@playwright/test';

import { runWithoutTriggers } from '@/dev/backend/background-triggers';
import { populateSupervision } from '@/dev/backend/bulk-fixture';
import { createDoneMeeting } from '@/dev/backend/meeting-fixture';
import { createLecturer, createSupervisionFixture } from '@/dev/backend/supervision-fixture';
import { MINUTE_MS } from '@/domain/time';
import { waitForText } from '@/tests/support/browser-actions';
import { test } from '@/tests/support/browser-test';

const STUDENT_COUNT = 25;
const RECORD_COUNTS = { draftCount: 15, noteCount: 40, messageCount: 500, eventCount: 200 };

const HISTORY_TEXTS_BY_FILTER = {
  All: 'Meeting approved',
  Drafts: 'Literature Review v1 uploaded',
  Notes: 'Note on Literature Review',
  Meetings: 'Meeting approved',
  Status: 'Supervision started',
};

async function createSupervisions(lecturer) {
  const supervisionIds = [];

  for (let index = 0; index < STUDENT_COUNT; index += 1) {
    const fixture = await createSupervisionFixture({ lecturer });
    await populateSupervision(fixture, RECORD_COUNTS);
    await createDoneMeeting(fixture, { startAt: Date.now() - 60 * MINUTE_MS });
    supervisionIds.push(fixture.supervisionId);
  }
  return supervisionIds;
}

async function openEveryScreen(page, supervisionId) {
  async function visitScreen(buttonName, waitForContent) {
    await page.getByRole('button', { name: buttonName }).first().click();
    await waitForContent();
    await page.getByRole('button', { name: 'Back' }).click();
  }

  await page.goto(`/supervisions/${supervisionId}`);
  await visitScreen('Literature Review', () => waitForText(page, 'Explain how the samples'));
  await visitScreen(/chat/i, () => waitForText(page, 'Message 0.'));
  await visitScreen(/^Card/, () => waitForText(page, 'Sampling'));
  await visitScreen('History', async () => {
    for (const [filter, text] of Object.entries(HISTORY_TEXTS_BY_FILTER)) {
      await page.getByRole('tab', { name: filter }).click();
      await waitForText(page, text);
    }
  });

  await page.goto(`/supervisions/${supervisionId}/meetings`);
  await page.getByRole('tab', { name: 'Past' }).click();
  await waitForText(page, 'Sampling');
}

test("a lecturer's cache stays within Android's storage limits", async ({ openApp }) => {
  test.setTimeout(20 * MINUTE_MS);
  const lecturer = await createLecturer();
  const supervisionIds = await runWithoutTriggers(() => createSupervisions(lecturer));
  const page = await openApp(lecturer);

  for (const supervisionId of supervisionIds) {
    await openEveryScreen(page, supervisionId);
  }

  const entrySizes = await page.evaluate(() =>
    Object.entries(localStorage)
      .filter(([key]) => key.startsWith('cache/'))
      .map((entry) => new Blob(entry).size),
  );
  expect(entrySizes.length).toBeGreaterThan(8 * STUDENT_COUNT);
  expect(entrySizes.reduce((sum, size) => sum + size)).toBeLessThan(4_000_000);
  expect(Math.max(...entrySizes)).toBeLessThan(1_000_000);
});
