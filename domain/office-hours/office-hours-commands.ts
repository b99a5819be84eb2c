export const officeHoursCommands = {};
