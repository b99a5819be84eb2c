export const messageEvents = {
  messageReceived: '{{excerpt}}',
};
