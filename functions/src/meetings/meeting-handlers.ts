export const meetingHandlers = {};
