import { MAX_FILE_SIZE_BYTES, validateFile } from '@/domain/files/validate-file';

it.each([
  ['BAB 1.PDF', null, 'pdf'],
  ['Bab 2.docx', 'application/octet-stream', 'docx'],
  ['Bab 2.doc ', null, 'doc'],
  ['Bab 2.docx.pdf', null, 'pdf'],
  ['bab3.odt', 'application/zip', 'odt'],
  ['Bab 1. Pendahuluan', 'application/pdf', 'pdf'],
  ['catatan.rtf', 'application/msword', 'rtf'],
  ['catatan.rtf', 'text/rtf', 'rtf'],
  ['catatan', 'Text/RTF; charset=utf-8', 'rtf'],
  ['[REVISI] Bab 3 #2 100% final?.pdf', null, 'pdf'],
])('accepts name=%j with mimeType=%s as %s', (name, mimeType, extension) => {
  expect(validateFile({ name, mimeType, sizeBytes: 1 }).extension).toBe(extension);
});

it('accepts exactly 25 MB', () => {
  const file = { name: 'Bab 1.pdf', mimeType: null, sizeBytes: 25 * 1024 * 1024 };

  expect(validateFile(file).mimeType).toBe('application/pdf');
});

it.each([
  ['DOC-20270104-WA0003.', 'application/octet-stream', 200_000, 'unknown_type'],
  ['Bab 1.2', null, 200_000, 'unknown_type'],
  ['Bab 1. Pendahuluan', '', 200_000, 'unknown_type'],
  ['scan.jpg', 'image/jpeg', 200_000, 'unsupported_type'],
  ['scan.jpg', null, 200_000, 'unsupported_type'],
  ['scan', 'image/jpeg', 200_000, 'unsupported_type'],
  ['sidang.mp4', 'video/mp4', MAX_FILE_SIZE_BYTES + 1, 'unsupported_type'],
  ['Bab 1.pdf', 'application/pdf', 0, 'empty'],
  ['Bab 1.pdf', 'application/pdf', MAX_FILE_SIZE_BYTES + 1, 'too_large'],
])('rejects name=%j, mimeType=%s, sizeBytes=%d as %s', (name, mimeType, sizeBytes, reason) => {
  expect(() => validateFile({ name, mimeType, sizeBytes })).toThrow(
    expect.objectContaining({ reason }),
  );
});
