import { randomUUID } from 'node:crypto';

import { deleteApp, getApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { initializeAdminApp } from '@/dev/backend/admin-app';

// Each test has an empty project of its own, in which no trigger fires.
beforeEach(() => {
  initializeAdminApp(`demo-${randomUUID().slice(0, 8)}`);
});

afterEach(async () => {
  await getFirestore().terminate();
  await deleteApp(getApp());
});
