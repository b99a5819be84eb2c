export const messageEvents = {
  messageReceived: '{{excerpt}}',
  draftReferenceReceived: 'Shared a draft',
};
