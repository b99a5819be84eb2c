export const validation = {
  required: 'Fill this in.',
  chooseOne: 'Choose one.',
  tooLong: 'Shorten this to {{limit}} characters or fewer.',
  email: 'Enter an e-mail address like name@university.ac.id.',
  invalid: 'Check this value.',
};
