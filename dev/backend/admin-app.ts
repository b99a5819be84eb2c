import { initializeApp, type App } from 'firebase-admin/app';

import { DEV_PROJECT_ID, EMULATOR_PORTS, LOOPBACK_HOST } from '@/dev/emulator-config';

/** Initializes the Admin SDK's default app against the emulators. */
export function initializeAdminApp(projectId: string = DEV_PROJECT_ID): App {
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}`;
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${EMULATOR_PORTS.firestore}`;
  // Google's auth library otherwise probes a cloud metadata address.
  process.env.METADATA_SERVER_DETECTION = 'none';

  return initializeApp({ projectId });
}
