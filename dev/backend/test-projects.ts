import { randomUUID } from 'node:crypto';

import { getFirestore } from 'firebase-admin/firestore';

import { requestFirestoreEmulator } from '@/dev/backend/firestore-emulator';
import { DEV_PROJECT_ID } from '@/dev/emulator-config';

// The emulator cannot list its projects, so the dev project records them for the index check.
const COLLECTION_NAME = 'devTestProjects';

/** Returns the id of a new, empty project. */
export async function createTestProject(): Promise<string> {
  const projectId = `demo-${randomUUID().slice(0, 8)}`;

  await requestFirestoreEmulator(
    'PATCH',
    `/v1/projects/${DEV_PROJECT_ID}/databases/(default)/documents/${COLLECTION_NAME}/${projectId}`,
  );
  return projectId;
}

/** The Admin SDK's default app must be on the dev project. */
export async function listTestProjectIds(): Promise<string[]> {
  const snapshot = await getFirestore().collection(COLLECTION_NAME).get();
  return snapshot.docs.map((document) => document.id);
}
