export const broadcast = {
  title: 'Announcement',
  hint: 'Each student gets it in their own chat with you.',
  recipients: 'Send to',
  allStudents: 'All students',
  noRecipients: 'Choose at least one student.',
  tooManyRecipients: 'Choose at most {{limit}} students at a time.',
  recipientEnded:
    'One supervision has just ended, so nothing was sent. Check the list and send again.',
  send_one: 'Send to {{count}} student',
  send_other: 'Send to {{count}} students',
  sent_one: 'Sent to {{count}} student',
  sent_other: 'Sent to {{count}} students',
};
