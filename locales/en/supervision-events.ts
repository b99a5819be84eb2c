export const supervisionEvents = {
  supervisionStarted: 'Supervision started',
  thesisRenamed: 'Thesis title changed to “{{thesisTitle}}”',
};
