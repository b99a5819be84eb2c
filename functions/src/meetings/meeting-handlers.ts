import { approveMeeting } from '@/functions/src/meetings/approve-meeting';
import { cancelMeeting } from '@/functions/src/meetings/cancel-meeting';
import { createMeeting } from '@/functions/src/meetings/create-meeting';
import { declineMeeting } from '@/functions/src/meetings/decline-meeting';
import { saveMeetingMinutes } from '@/functions/src/meetings/save-meeting-minutes';
import { updateMeeting } from '@/functions/src/meetings/update-meeting';

export const meetingHandlers = {
  createMeeting,
  updateMeeting,
  cancelMeeting,
  approveMeeting,
  declineMeeting,
  saveMeetingMinutes,
};
