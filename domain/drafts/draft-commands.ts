export const draftCommands = {};
