import { waitForReads } from '@/functions/src/database/wait-for-reads';

it('returns the results in the order of the reads', async () => {
  const results = await waitForReads([
    Promise.resolve().then(() => 'first'),
    Promise.resolve('second'),
  ]);

  expect(results).toEqual(['first', 'second']);
});

it("rejects with the first read's error when a later read fails sooner", async () => {
  const laterFailure = Promise.resolve().then(() => Promise.reject(new Error('forbidden')));

  const result = waitForReads([laterFailure, Promise.reject(new Error('not_found'))]);

  await expect(result).rejects.toThrow('forbidden');
});
