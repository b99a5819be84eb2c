/** Settles as `promise` does, or resolves after `timeoutMs` and leaves `promise` running. */
export function waitWithTimeout(promise: Promise<void>, timeoutMs: number): Promise<void> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(resolve, timeoutMs);

    promise.then(resolve, reject).finally(() => clearTimeout(timeoutId));
  });
}
