import { canCompleteMeeting } from '@/domain/meetings/meeting-transitions';
import { getCollection } from '@/functions/src/database/collections';
import type { WriteContext } from '@/functions/src/database/record-transaction';
import { createActivityEvent } from '@/functions/src/history/create-activity-event';
import { processDueRecords } from '@/functions/src/jobs/process-due-records';
import { getMeetingEventContent } from '@/functions/src/meetings/meeting-events';
import { writeMeetingChanges } from '@/functions/src/meetings/write-meeting-changes';

export async function completeMeeting(context: WriteContext, meetingId: string): Promise<void> {
  const meeting = await context.transaction.getRecord(getCollection('meetings'), meetingId);
  if (!meeting || !canCompleteMeeting(meeting, context.now)) {
    return;
  }

  const supervisions = getCollection('supervisions');
  const supervision = await context.transaction.getRecord(supervisions, meeting.supervisionId);

  writeMeetingChanges(context, meeting, { status: 'done' });
  if (supervision) {
    const content = getMeetingEventContent(meeting, 'meetingDone');
    createActivityEvent(context, supervision, { ...content, type: 'meeting' });
  }
}

export function completeEndedMeetings(now: number): Promise<void> {
  const endedMeetings = getCollection('meetings')
    .where('status', '==', 'approved')
    .where('endAt', '<=', new Date(now));

  return processDueRecords(endedMeetings, completeMeeting, now);
}
