export const supervisionEvents = {
  supervisionStarted: 'Supervision started',
  supervisionCompleted: 'Supervision completed',
  supervisionArchived: 'Supervision archived',
  supervisionReactivated: 'Supervision reactivated',
  memberAccountDeleted: 'Supervision archived because {{memberName}} deleted their account',
  thesisRenamed: 'Thesis title changed to “{{thesisTitle}}”',
};
