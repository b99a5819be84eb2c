export const logCommands = {};
