import { waitForText } from '@/tests/support/browser-actions';
import {
  failCollectionQueries,
  readCacheEntries,
  replaceCacheEntries,
  stallServerRequests,
} from '@/tests/support/browser-faults';
import { captureScreen, test } from '@/tests/support/browser-test';
import {
  CACHED_SCREENS,
  createScreenFixture,
  DRAFT_PATH,
  FAILED_SCREENS,
  resolvePath,
  UNCACHED_SCREENS,
} from '@/tests/support/screen-tables';

for (const role of ['student', 'lecturer']) {
  test(`${role} screens without cached data`, async ({ openApp, t }) => {
    test.slow();
    const fixture = await createScreenFixture();
    const page = await openApp(fixture[role], resolvePath(DRAFT_PATH, fixture));
    const cache = {
      users: await readCacheEntries(page, 'users'),
      supervisions: await readCacheEntries(page, 'supervisions'),
      chapters: await readCacheEntries(page, 'chapters'),
      drafts: await readCacheEntries(page, 'drafts'),
    };
    await stallServerRequests(page);

    for (const [name, path, cachedCollections] of UNCACHED_SCREENS[role]) {
      const entries = ['users', ...cachedCollections].flatMap((collection) => cache[collection]);
      await replaceCacheEntries(page, fixture[role].uid, entries);

      await page.goto(resolvePath(path, fixture));
      await page
        .getByRole('progressbar', { name: t('common.loading') })
        .first()
        .waitFor();
      await captureScreen(page, `states-loading-${role}-${name}`);

      await page.context().setOffline(true);
      await waitForText(page, t('common.notCachedTitle'));
      await captureScreen(page, `states-not-cached-${role}-${name}`);
      await page.context().setOffline(false);
    }
  });

  test(`${role} screens whose data fails to load`, async ({ openApp, t }) => {
    const fixture = await createScreenFixture();
    const page = await openApp(fixture[role]);

    for (const [name, path, failedCollection] of FAILED_SCREENS[role]) {
      await failCollectionQueries(page, failedCollection);

      await page.goto(resolvePath(path, fixture));
      await waitForText(page, t('common.loadFailedTitle'));
      await captureScreen(page, `states-error-${role}-${name}`);
    }
  });

  test(`${role} screens offline with cached data`, async ({ openApp, t }) => {
    const fixture = await createScreenFixture();
    const page = await openApp(fixture[role]);
    const offlineBanner = page
      .getByText(t('common.offlineBanner'))
      .or(page.getByText(t('chat.offlineBanner')));

    for (const [name, path, expectedText] of CACHED_SCREENS[role]) {
      await page.goto(resolvePath(path, fixture));
      await waitForText(page, expectedText);

      await page.context().setOffline(true);
      await offlineBanner.filter({ visible: true }).waitFor();
      await captureScreen(page, `states-cached-${role}-${name}`);
      await page.context().setOffline(false);
    }
  });
}

test('meeting form whose available slots have not loaded', async ({ openApp, t }) => {
  const { student } = await createScreenFixture();
  const page = await openApp(student, '/meetings');
  const bookButton = page.getByRole('button', { name: t('meetings.book') });
  await bookButton.waitFor();
  await stallServerRequests(page);

  await page.context().setOffline(true);
  await bookButton.click();
  await waitForText(page, t('meetings.slots.offline'));
  await captureScreen(page, 'states-not-cached-student-meeting-form');

  await page.context().setOffline(false);
  await page.getByRole('dialog').getByRole('progressbar').waitFor();
  await captureScreen(page, 'states-loading-student-meeting-form');
});
