import { expect } from '@playwright/test';

import { createChapter, createDraftFixture } from '@/dev/backend/chapter-fixture';
import { test } from '@/tests/support/browser-test';

test('both members see the progress change after a review, with no reload', async ({ openApp }) => {
  const fixture = await createDraftFixture();
  await createChapter(fixture, { title: 'Conclusion' });
  const studentPage = await openApp(fixture.student);
  const lecturerPage = await openApp(fixture.lecturer, '/reviews');
  await studentPage.getByText('0%', { exact: true }).waitFor();

  await lecturerPage.getByRole('button', { name: 'Start review' }).click();
  await lecturerPage.getByRole('radio', { name: 'Completed' }).click();
  await lecturerPage.getByRole('button', { name: 'Send review' }).click();
  await lecturerPage.getByRole('tab', { name: 'Students' }).click();

  await expect(studentPage.getByText('50%')).toBeVisible();
  await expect(lecturerPage.getByText('50%')).toBeVisible();
});
