import pMap from 'p-map';

import { deleteExpiredUploads } from '@/functions/src/files/delete-expired-uploads';
import { completeEndedMeetings } from '@/functions/src/meetings/complete-ended-meetings';
import { sendDueReminders } from '@/functions/src/reminders/send-due-reminders';

const SCHEDULED_JOBS = [sendDueReminders, completeEndedMeetings, deleteExpiredUploads];

/** Runs every job, then rejects with an AggregateError if any of them failed. */
export async function runScheduledJobs(now: number): Promise<void> {
  await pMap(SCHEDULED_JOBS, (runJob) => runJob(now), { concurrency: 1, stopOnError: false });
}
