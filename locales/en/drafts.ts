export const drafts = {
  title: 'Drafts',
  version: 'Version {{version}}',
  fallbackTitle: 'Draft',
  emptyTitle: 'Nothing uploaded',
  emptyMessage: {
    student:
      'Upload a PDF, Word, ODT or RTF file of up to 25\u00a0MB for your supervisor to review.',
    lecturer:
      'Drafts appear here when your student uploads them. You can set the status without one.',
    readOnly: 'This chapter has no drafts.',
  },
  uploadDraft: 'Upload draft',
  chooseChapter: 'Choose the chapter, then a PDF, Word, ODT or RTF file of up to 25\u00a0MB.',
  uploadVersion: 'Upload version {{version}}',
  uploadFailed: 'Upload failed',
  uploadSucceededToast: 'Your draft of {{title}} is uploaded.',
  uploadFailedToast: "Your draft of {{title}} didn't upload.",
  interrupted: 'Paraf closed before “{{fileName}}” was uploaded. Retry to pick the file again.',
  storageFull: 'This supervision has used its 2 GB. Delete old drafts, then try again.',
  reopenTitle: 'Upload to a completed chapter?',
  reopenMessage:
    'The chapter goes back to In progress until your supervisor approves the new version.',
  reopenConfirm: 'Upload anyway',
  olderVersion: 'This is an older version.',
  goToVersion: 'Go to version {{version}}',
  delete: 'Delete draft',
  deleteTitle: 'Delete version {{version}}?',
  deleteMessage: '“{{fileName}}” will be deleted for you and your supervisor. {{statusEffect}}',
  deleteKeepsStatus: "The chapter's status stays the same.",
  deleteReopens: 'This is the approved version, so the chapter will no longer be completed.',
  deleteRestoresDeadline:
    'The chapter goes back to Needs revision, due {{revisionDeadline, weekdayDateTime}}.',
  deleteRestoresStatus: 'The chapter goes back to {{status}}.',
  deleted: 'Version {{version}} deleted',
};
