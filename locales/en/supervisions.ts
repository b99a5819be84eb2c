export const supervisions = {
  thesisTitle: 'Thesis title',
  changeTitle: 'Change title',
  readOnly: {
    completed: 'This supervision is completed, so it is read-only.',
    archived: 'This supervision is archived, so it is read-only.',
  },
};
