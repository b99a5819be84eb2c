import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { DEV_PROJECT_ID, EMULATOR_PORTS } from '@/dev/emulator-config';
import { FUNCTIONS_REGION } from '@/domain/region';
import { createFirebaseClient, type FirebaseClient } from '@/lib/firebase/firebase-client';

export function getEmulatorFunctionsUrl(host: string): string {
  return `http://${host}:${EMULATOR_PORTS.functions}/${DEV_PROJECT_ID}/${FUNCTIONS_REGION}`;
}

/** Clients with different values of `appName` have separate sessions. */
export function createEmulatorClient(
  host: string,
  persistence: Persistence,
  appName?: string,
): FirebaseClient {
  const app = initializeApp({ projectId: DEV_PROJECT_ID, apiKey: 'emulator' }, appName);
  const client = createFirebaseClient(app, persistence);

  connectAuthEmulator(client.auth, `http://${host}:${EMULATOR_PORTS.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(client.firestore, host, EMULATOR_PORTS.firestore);
  connectFunctionsEmulator(client.functions, host, EMULATOR_PORTS.functions);

  return client;
}
