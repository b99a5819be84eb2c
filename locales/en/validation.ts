export const validation = {
  required: 'Fill this in.',
  chooseOne: 'Choose one.',
  tooLong: 'Shorten this to {{limit}} characters or fewer.',
  invalid: 'Check this value.',
};
