export const meetingEvents = {};
