export const officeHoursHandlers = {};
