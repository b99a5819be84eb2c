/** Has the name of the error with which an aborted `fetch` rejects. */
export class AbortError extends Error {
  override readonly name = 'AbortError';
}

/**
 * Runs `operation` with a controller that aborts when `parentSignal` does, and when `operation`
 * settles. React Native has no `AbortSignal.any`.
 */
export async function runAbortable<Result>(
  parentSignal: AbortSignal | undefined,
  operation: (controller: AbortController) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abortOperation = (): void => controller.abort();

  parentSignal?.addEventListener('abort', abortOperation);
  if (parentSignal?.aborted) {
    abortOperation();
  }

  try {
    return await operation(controller);
  } finally {
    parentSignal?.removeEventListener('abort', abortOperation);
    abortOperation();
  }
}
