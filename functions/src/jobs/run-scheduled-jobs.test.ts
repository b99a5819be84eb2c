import { deleteExpiredUploads } from '@/functions/src/files/delete-expired-uploads';
import { completeEndedMeetings } from '@/functions/src/meetings/complete-ended-meetings';
import { sendDueReminders } from '@/functions/src/reminders/send-due-reminders';

import { runScheduledJobs } from './run-scheduled-jobs';

jest.mock('@/functions/src/files/delete-expired-uploads');
jest.mock('@/functions/src/meetings/complete-ended-meetings');
jest.mock('@/functions/src/reminders/send-due-reminders');

it('runs the remaining jobs before it rejects with the error of a failed one', async () => {
  const now = Date.UTC(2027, 0, 13);
  const error = new Error('query on reminders failed');
  sendDueReminders.mockRejectedValue(error);

  await expect(runScheduledJobs(now)).rejects.toMatchObject({ errors: [error] });

  expect(completeEndedMeetings).toHaveBeenCalledWith(now);
  expect(deleteExpiredUploads).toHaveBeenCalledWith(now);
});
