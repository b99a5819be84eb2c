import { createSupervisionFixture } from '@/dev/backend/supervision-fixture';
import { runCommandAs } from '@/dev/backend/test-user';

/** `caller` defaults to the lecturer. */
export function setSupervisionStatus({ lecturer, supervisionId }, status, caller = lecturer) {
  return runCommandAs(caller, 'setSupervisionStatus', { supervisionId, status });
}

export async function createArchivedFixture(options) {
  const fixture = await createSupervisionFixture(options);
  await setSupervisionStatus(fixture, 'archived');
  return fixture;
}
