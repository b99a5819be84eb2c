import { deleteApp, getApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { initializeAdminApp } from '@/dev/backend/admin-app';
import { createTestProject } from '@/dev/backend/test-projects';

// Each test has an empty project of its own, in which no trigger fires.
beforeEach(async () => {
  initializeAdminApp(await createTestProject());
});

afterEach(async () => {
  await getFirestore().terminate();
  await deleteApp(getApp());
});
