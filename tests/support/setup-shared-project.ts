import { deleteApp, getApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { initializeAdminApp } from '@/dev/backend/admin-app';

// Under load the Firestore emulator can corrupt a gRPC listen stream ("Received message larger than
// max"), after which the SDK backs off for a minute. The first failure is still printed.
jest.retryTimes(1, { logErrorsBeforeRetry: true });

// The Functions emulator serves one project, so these tests share it and create their own users.
beforeAll(() => {
  initializeAdminApp();
});

afterAll(async () => {
  await getFirestore().terminate();
  await deleteApp(getApp());
});
