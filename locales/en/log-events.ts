export const logEvents = {
  logEntryCreated: 'Supervision card signed for {{heldAt, weekdayDate}}',
  logEntryDeleted: 'Signature for {{heldAt, weekdayDate}} withdrawn from the supervision card',
  requiredLogEntryCountChanged_one: 'Supervision card now requires {{count}} signed meeting',
  requiredLogEntryCountChanged_other: 'Supervision card now requires {{count}} signed meetings',
};
