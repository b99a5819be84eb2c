export const supervisions = {};
