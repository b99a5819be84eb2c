import { expect } from '@playwright/test';

import { getEmulatorFunctionsUrl } from '@/dev/emulator-client';
import { LOOPBACK_HOST } from '@/dev/emulator-config';
import { getCacheKey } from '@/lib/storage/storage-keys';

const FIRESTORE_URL_PATTERN = '**/google.firestore.v1.Firestore/**';
const FUNCTIONS_URL_PATTERN = `${getEmulatorFunctionsUrl(LOOPBACK_HOST)}/**`;

/** Waits until the app has cached `collectionName`, and returns its `[key, value]` entries. */
export async function readCacheEntries(page, collectionName) {
  async function listEntries() {
    const entries = await page.evaluate(() => Object.entries(localStorage));
    return entries.filter(([key]) => key.includes(`"${collectionName}"`));
  }

  await expect.poll(listEntries).not.toEqual([]);
  return listEntries();
}

/** Leaves only `entries` in the cache of `uid`, from the next page load. */
export function replaceCacheEntries(page, uid, entries) {
  return page.evaluate(
    ([keyPrefix, newEntries]) => {
      const oldKeys = Object.keys(localStorage).filter((key) => key.startsWith(keyPrefix));

      oldKeys.forEach((key) => localStorage.removeItem(key));
      newEntries.forEach(([key, value]) => localStorage.setItem(key, value));
    },
    [getCacheKey(uid), entries],
  );
}

/** Leaves every request to Firestore and to Cloud Functions unanswered. */
export async function stallServerRequests(page) {
  await page.route(FIRESTORE_URL_PATTERN, () => {});
  await page.route(FUNCTIONS_URL_PATTERN, () => {});
}

/** Points each query of `collectionName` at an unknown collection, which the rules refuse. */
export async function failCollectionQueries(page, collectionName) {
  await page.unroute(FIRESTORE_URL_PATTERN);

  await page.route(FIRESTORE_URL_PATTERN, (route, request) =>
    route.continue({
      postData: request
        .postData()
        ?.replaceAll(encodeURIComponent(`"${collectionName}"`), encodeURIComponent('"unknown"')),
    }),
  );
}
