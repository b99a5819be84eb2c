import { randomBytes, randomUUID } from 'node:crypto';

import { createSignedInClient } from '@/dev/backend/signed-in-client';
import { createSupervisionFixture } from '@/dev/backend/supervision-fixture';
import { getEmulatorFunctionsUrl } from '@/dev/emulator-client';
import { LOOPBACK_HOST } from '@/dev/emulator-config';
import { createMemoryFile } from '@/dev/memory-file';
import { getDraftStorageKey } from '@/domain/files/storage-key';
import { createHttpFileStore } from '@/lib/files/http-file-store';

export const FUNCTIONS_URL = getEmulatorFunctionsUrl(LOOPBACK_HOST);

export function createRandomFile(sizeBytes = 100, name = 'Bab 1.pdf') {
  const bytes = randomBytes(sizeBytes);
  return { ...createMemoryFile(name, null, bytes), bytes };
}

export async function createFileStoreAs(user) {
  const { auth } = await createSignedInClient(user);
  return createHttpFileStore(auth, FUNCTIONS_URL);
}

/** A supervision, its student's HTTP file store and an unused draft key. */
export async function createUploadFixture() {
  const fixture = await createSupervisionFixture();

  return {
    ...fixture,
    store: await createFileStoreAs(fixture.student),
    key: getDraftStorageKey(fixture.supervisionId, randomUUID()),
  };
}

/** Compares the bytes directly, because Jest's deep equality is slow for megabytes. */
export async function hasStoredBytes(store, key, expectedBytes) {
  const response = await fetch(await store.getUrl(key));
  return expectedBytes.equals(Buffer.from(await response.arrayBuffer()));
}
