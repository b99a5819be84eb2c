import { isDeepStrictEqual } from 'node:util';

import type { ParsedInput } from '@/domain/commands/command-definitions';
import type { EventContent } from '@/domain/history/event-content';
import type { Meeting } from '@/domain/meetings/meeting';
import { calculateEndAt } from '@/domain/meetings/meeting-overlap';
import { canEditMeeting, getStatusAfterEdit } from '@/domain/meetings/meeting-transitions';
import type { CommandContext } from '@/functions/src/commands/command-context';
import { getCollection } from '@/functions/src/database/collections';
import { loadMeeting } from '@/functions/src/meetings/load-meeting';
import {
  assertMeetingState,
  assertMeetingVersion,
  assertTimeAvailable,
} from '@/functions/src/meetings/meeting-assertions';
import {
  getMeetingEventContent,
  publishMeetingEvent,
} from '@/functions/src/meetings/meeting-events';
import { writeMeetingChanges } from '@/functions/src/meetings/write-meeting-changes';

/** Describes the most significant difference between `previous` and `edited`. */
function getEditEventContent(previous: Meeting, edited: Meeting): EventContent {
  if (edited.startAt !== previous.startAt) {
    return getMeetingEventContent(edited, 'meetingRescheduled', {
      previousStartAt: previous.startAt,
    });
  }

  if (previous.status === 'declined') {
    return getMeetingEventContent(edited, 'meetingRequestedAgain');
  }

  if (edited.durationMin !== previous.durationMin) {
    return getMeetingEventContent(edited, 'meetingDurationChanged', {
      previousDurationMin: previous.durationMin,
      durationMin: edited.durationMin,
    });
  }

  if (edited.mode !== previous.mode) {
    const key = edited.mode === 'virtual' ? 'meetingChangedToVirtual' : 'meetingChangedToInPerson';
    return getMeetingEventContent(edited, key);
  }

  if (edited.location !== null && edited.location !== previous.location) {
    return getMeetingEventContent(edited, 'meetingLocationChanged', { location: edited.location });
  }

  if (edited.videoLink !== previous.videoLink) {
    return getMeetingEventContent(edited, 'meetingVideoLinkChanged');
  }

  return getMeetingEventContent(edited, 'meetingAgendaChanged');
}

export async function updateMeeting(
  context: CommandContext,
  { meetingId, expectedVersion, ...fields }: ParsedInput<'updateMeeting'>,
): Promise<void> {
  const { meeting, supervision } = await loadMeeting(context, meetingId, 'student');
  assertMeetingVersion(meeting, expectedVersion);
  assertMeetingState(meeting, canEditMeeting, context.now);

  const editedMeeting: Meeting = {
    ...meeting,
    ...fields,
    endAt: calculateEndAt(fields),
    status: getStatusAfterEdit(meeting, fields),
    declineReason: null,
  };
  await assertTimeAvailable(context, editedMeeting);

  if (isDeepStrictEqual(editedMeeting, meeting)) {
    return;
  }

  writeMeetingChanges(context, meeting, editedMeeting);
  if (editedMeeting.status === 'requested') {
    context.transaction.updateRecord(getCollection('supervisions'), supervision.id, {
      lastStudentActivityAt: context.now,
    });
  }

  const changedAgenda = fields.agenda === meeting.agenda ? undefined : fields.agenda;
  const content = getEditEventContent(meeting, editedMeeting);
  publishMeetingEvent(context, supervision, content, changedAgenda);
}
