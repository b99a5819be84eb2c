export const draftHandlers = {};
