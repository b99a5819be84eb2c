import { randomUUID } from 'node:crypto';

import { deleteApp, getApps } from 'firebase/app';
import { inMemoryPersistence, signInWithEmailAndPassword } from 'firebase/auth';
import { getFirestore, terminate } from 'firebase/firestore';

import type { TestUser } from '@/dev/backend/test-user';
import { createEmulatorClient } from '@/dev/emulator-client';
import { LOOPBACK_HOST } from '@/dev/emulator-config';
import { TEST_PASSWORD } from '@/dev/test-logins';
import type { FirebaseClient } from '@/lib/firebase/firebase-client';

export function createSignedOutClient(): FirebaseClient {
  return createEmulatorClient(LOOPBACK_HOST, inMemoryPersistence, randomUUID());
}

export async function createSignedInClient(user: TestUser): Promise<FirebaseClient> {
  const client = createSignedOutClient();
  await signInWithEmailAndPassword(client.auth, user.email, TEST_PASSWORD);
  return client;
}

export async function closeAllClients(): Promise<void> {
  for (const app of getApps()) {
    await terminate(getFirestore(app));
    await deleteApp(app);
  }
}
