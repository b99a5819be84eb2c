export const chapterCommands = {};
