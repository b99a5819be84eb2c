export const supervisionLog = {};
