export const chapterHandlers = {};
