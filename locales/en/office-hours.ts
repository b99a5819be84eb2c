export const officeHours = {};
