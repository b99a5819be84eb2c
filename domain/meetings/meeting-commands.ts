export const meetingCommands = {};
