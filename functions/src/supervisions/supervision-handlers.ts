export const supervisionHandlers = {};
