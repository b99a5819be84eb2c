import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { createChapterFixture } from '@/dev/backend/chapter-fixture';
import { test } from '@/tests/support/browser-test';

async function uploadFile(page, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Upload version 1' }).click();
  await (await fileChooser).setFiles(file);
}

async function downloadFile(page, fileName) {
  await page.getByRole('button', { name: fileName }).click({ timeout: 90_000 });

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Open file' }).click();
  return readFile(await (await download).path());
}

test('the lecturer opens the 8 MB file that the student uploaded', async ({ openApp }) => {
  const { student, lecturer, supervisionId, chapterId } = await createChapterFixture();
  const url = `/supervisions/${supervisionId}/chapters/${chapterId}`;
  const studentPage = await openApp(student, url);
  const lecturerPage = await openApp(lecturer, url);
  const name = '[REVISI] Bab 3 #2 100% final?.pdf';
  const buffer = randomBytes(8 * 1024 * 1024);

  await uploadFile(studentPage, { name, mimeType: 'application/pdf', buffer });
  const downloadedBytes = await downloadFile(lecturerPage, name);

  expect(downloadedBytes.equals(buffer)).toBe(true);
});
