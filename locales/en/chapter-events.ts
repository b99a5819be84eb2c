export const chapterEvents = {};
