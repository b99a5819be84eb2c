export const files = {
  open: 'Open file',
  share: 'Share file',
  noViewerTitle: 'No app opens {{fileType}} files',
  noViewerMessage: 'Install a document reader, or share the file to open it somewhere else.',
  uploadLabel: 'Uploading {{fileName}}',
  uploadPercent: 'Uploading · {{percent}}%',
  cancelUpload: 'Cancel upload',
};
