import type { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { waitWithTimeout } from '@/lib/wait-with-timeout';

const PRESENTATION_TIMEOUT_MS = 1000;

/** Resolves once the sheet is on screen, and rejects if it cannot be shown. */
export function showShareSheet(file: File, mimeType: string): Promise<void> {
  // On iOS, shareAsync never settles if the user chooses an app and then cancels in it.
  return waitWithTimeout(shareAsync(file.uri, { mimeType }), PRESENTATION_TIMEOUT_MS);
}
