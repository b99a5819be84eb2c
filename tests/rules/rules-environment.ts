import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setLogLevel, writeBatch } from 'firebase/firestore';

import { EMULATOR_PORTS, LOOPBACK_HOST } from '@/dev/emulator-config';

export const SIGNED_OUT = 'signedOut';

const clientsByCaller = new Map();
let environment;

/** Gives the calling test file its own project, which is empty at the start of each test. */
export function setUpRulesEnvironment() {
  beforeAll(async () => {
    // The SDK logs a warning for each denied write.
    setLogLevel('silent');

    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
      firestore: {
        host: LOOPBACK_HOST,
        port: EMULATOR_PORTS.firestore,
        rules: readFileSync('firestore.rules', 'utf8'),
      },
    });
  });

  beforeEach(() => environment.clearFirestore());
  afterAll(() => environment.cleanup());
}

/** `caller` is a uid or `SIGNED_OUT`. */
export function getClient(caller) {
  if (!clientsByCaller.has(caller)) {
    const context =
      caller === SIGNED_OUT
        ? environment.unauthenticatedContext()
        : environment.authenticatedContext(caller);
    clientsByCaller.set(caller, context.firestore());
  }

  return clientsByCaller.get(caller);
}

/** Writes as the server does, without the rules. */
export function seedDocuments(documentsByPath) {
  return environment.withSecurityRulesDisabled((context) => {
    const firestore = context.firestore();
    const batch = writeBatch(firestore);
    for (const [path, fields] of Object.entries(documentsByPath)) {
      batch.set(doc(firestore, path), fields);
    }
    return batch.commit();
  });
}
