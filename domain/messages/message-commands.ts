export const messageCommands = {};
