export const meetingEvents = {
  meetingRequested: 'Meeting requested for {{startAt, weekdayDateTime}}',
  meetingRequestedAgain: 'Meeting requested again for {{startAt, weekdayDateTime}}',
  meetingRescheduled:
    'Meeting moved from {{previousStartAt, weekdayDateTime}} to {{startAt, weekdayDateTime}}',
  meetingDurationChanged:
    'Meeting on {{startAt, weekdayDateTime}} changed from {{previousDurationMin}} to {{durationMin}} minutes',
  meetingChangedToVirtual: 'Meeting on {{startAt, weekdayDateTime}} changed to virtual',
  meetingChangedToInPerson: 'Meeting on {{startAt, weekdayDateTime}} changed to in person',
  meetingLocationChanged:
    'Meeting on {{startAt, weekdayDateTime}} has a new location: {{location}}',
  meetingVideoLinkChanged: 'Meeting on {{startAt, weekdayDateTime}} has a new video link',
  meetingAgendaChanged: 'Meeting on {{startAt, weekdayDateTime}} has a new agenda',
  meetingApproved: 'Meeting approved for {{startAt, weekdayDateTime}}',
  meetingDeclined: 'Meeting on {{startAt, weekdayDateTime}} declined',
  meetingCancelled: 'Meeting on {{startAt, weekdayDateTime}} cancelled',
  meetingCancelledWithSupervision:
    'Meeting on {{startAt, weekdayDateTime}} cancelled because the supervision ended',
  meetingDone: 'Meeting on {{startAt, weekdayDateTime}} ended',
  meetingMinutesSaved: 'Minutes saved for the meeting on {{startAt, weekdayDateTime}}',
  meetingMinutesDeleted: 'Minutes removed from the meeting on {{startAt, weekdayDateTime}}',
  meetingReminder: 'Reminder: meeting on {{startAt, weekdayDateTime}}',
  deadlineApproaching: 'Revision of {{chapterTitle}} is due {{revisionDeadline, weekdayDateTime}}',
  deadlinePassed:
    'Deadline passed: revision of {{chapterTitle}} was due {{revisionDeadline, weekdayDateTime}}',
};
