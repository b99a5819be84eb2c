import fc from 'fast-check';

import { createLocalFileName } from '@/lib/device/local-file-name';

it.each([
  ['Bab 1.pdf', 'Bab 1.pdf'],
  ['BAB 1.PDF ', 'BAB 1.pdf'],
  ['Bab 1. Pendahuluan', 'Bab 1. Pendahuluan.pdf'],
  ['[REVISI] Bab 3 #2 100% final?.pdf', '(REVISI) Bab 3 #2 100% final_.pdf'],
  ['Bab 1/2 | x^2.pdf', 'Bab 1_2 _ x_2.pdf'],
  ['Résumé 论文 🎓.pdf', 'Résumé 论文 🎓.pdf'],
  ['.draft.pdf', 'draft.pdf'],
  ['.pdf', 'Paraf.pdf'],
])('stores "%s" as "%s"', (fileName, expectedName) => {
  expect(createLocalFileName(fileName, 'pdf')).toBe(expectedName);
});

it('truncates a long name between code points and keeps the extension', () => {
  expect(createLocalFileName(`${'🎓'.repeat(100)}.docx`, 'docx')).toBe(`${'🎓'.repeat(62)}.docx`);
});

it('returns one visible path segment of at most 255 bytes for any name', () => {
  const unit = fc.constantFrom(...'a .[]|^/\\\n\0é论🎓');

  fc.assert(
    fc.property(fc.string({ unit, maxLength: 400, size: 'max' }), (fileName) => {
      const localName = createLocalFileName(fileName, 'odt');

      expect(localName).toMatch(/^(?!\.)[^[\]|^/\\\n\0]+\.odt$/);
      expect(Buffer.byteLength(localName)).toBeLessThanOrEqual(255);
    }),
    { seed: 1 },
  );
});
