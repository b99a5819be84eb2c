// Run after the tests, on the same emulator, which does not enforce indexes.
// Exits with 1 if a query needed an index that firestore.indexes.json does not define.
import { initializeAdminApp } from '@/dev/backend/admin-app';
import { requestFirestoreEmulator } from '@/dev/backend/firestore-emulator';
import { findMissingIndexes, type UsedIndex } from '@/dev/backend/missing-indexes';
import { listTestProjectIds } from '@/dev/backend/test-projects';
import { DEV_PROJECT_ID } from '@/dev/emulator-config';
import indexConfig from '@/firestore.indexes.json';

interface IndexUsage {
  reports?: { index: UsedIndex }[];
}

async function listUsedIndexes(projectId: string): Promise<UsedIndex[]> {
  const database = `projects/${projectId}/databases/(default)`;

  const { reports = [] } = await requestFirestoreEmulator<IndexUsage>(
    'GET',
    `/emulator/v1/projects/${projectId}:indexUsage?database=${database}`,
  );
  return reports.map((report) => report.index);
}

async function checkIndexes(): Promise<void> {
  initializeAdminApp();

  const usedIndexes: UsedIndex[] = [];
  for (const projectId of [DEV_PROJECT_ID, ...(await listTestProjectIds())]) {
    usedIndexes.push(...(await listUsedIndexes(projectId)));
  }
  if (usedIndexes.length === 0) {
    throw new Error('The emulator reports no index usage. Run the tests on it first.');
  }

  const missingIndexes = findMissingIndexes(usedIndexes, indexConfig.indexes);
  if (missingIndexes.length > 0) {
    console.error(`Add to firestore.indexes.json:\n${JSON.stringify(missingIndexes, null, 2)}`);
    process.exitCode = 1;
  } else {
    console.log('firestore.indexes.json defines every index that the tests needed.');
  }
}

void checkIndexes();
