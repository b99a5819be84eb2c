import { setTimeout } from 'node:timers/promises';

import { SECOND_MS } from '@/domain/time';
import { runScheduledJobs } from '@/functions/src/jobs/run-scheduled-jobs';

const INTERVAL_MS = 5 * SECOND_MS;

/** Replaces Cloud Scheduler, which has no emulator. Never resolves. */
export async function runSchedulerLoop(): Promise<never> {
  while (true) {
    await runScheduledJobs(Date.now()).catch(console.error);
    await setTimeout(INTERVAL_MS);
  }
}
