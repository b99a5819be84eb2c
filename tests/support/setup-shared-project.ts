import '@/tests/support/setup-retries';

import { deleteApp, getApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { initializeAdminApp } from '@/dev/backend/admin-app';

// The Functions emulator serves one project, so these tests share it and create their own users.
beforeAll(() => {
  initializeAdminApp();
});

afterAll(async () => {
  await getFirestore().terminate();
  await deleteApp(getApp());
});
