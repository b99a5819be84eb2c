import { useState } from 'react';

import { CommandError } from '@/domain/commands/command-error';
import type { Meeting } from '@/domain/meetings/meeting';

interface ExpectedVersion {
  expectedVersion: number;
  /** A rejection handler that records a version_conflict and rethrows every error. */
  recordConflict: (error: unknown) => never;
}

/**
 * Pins the version that a form opened with, so that a later change is not overwritten unseen. After
 * a version_conflict it follows the current meeting, which the form must then show.
 */
export function useExpectedVersion({ version }: Meeting): ExpectedVersion {
  const [initialVersion] = useState(version);
  const [hasConflict, setHasConflict] = useState(false);

  function recordConflict(error: unknown): never {
    if (error instanceof CommandError && error.reason === 'version_conflict') {
      setHasConflict(true);
    }
    throw error;
  }

  return { expectedVersion: hasConflict ? version : initialVersion, recordConflict };
}
