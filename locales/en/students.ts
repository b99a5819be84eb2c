export const students = {
  clearSearch: 'Clear search',
};
