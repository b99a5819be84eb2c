export const messageEvents = {};
