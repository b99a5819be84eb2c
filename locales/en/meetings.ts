export const meetings = {
  validation: {
    durationNotWhole: 'Enter a whole number of minutes.',
    durationTooShort: 'Choose {{limit}} minutes or more.',
    durationTooLong: 'Choose {{limit}} minutes or less.',
    videoLinkInvalid: 'Add a link that starts with https://',
  },
};
