/**
 * Unlike `Promise.all`, it rejects with the first failure in the order of `reads`, and only after
 * all have settled. An authorization that is listed first therefore takes precedence.
 */
export async function waitForReads<const Reads extends readonly Promise<unknown>[]>(
  reads: Reads,
): Promise<{ [Index in keyof Reads]: Awaited<Reads[Index]> }> {
  await Promise.allSettled(reads);
  return Promise.all(reads);
}
