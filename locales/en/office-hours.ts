export const officeHours = {
  validation: {
    endNotAfterStart: 'Choose an end time after the start.',
    shorterThanSlot: 'Leave room for at least one {{limit}}-minute meeting.',
    overlap: 'These hours overlap others on the same day.',
    tooMany: 'You can set up to {{limit}} periods a week.',
  },
};
