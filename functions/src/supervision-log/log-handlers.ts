export const logHandlers = {};
