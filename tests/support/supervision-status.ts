import { runCommandAs } from '@/dev/backend/test-user';

/** `caller` defaults to the lecturer. */
export function setSupervisionStatus({ lecturer, supervisionId }, status, caller = lecturer) {
  return runCommandAs(caller, 'setSupervisionStatus', { supervisionId, status });
}
