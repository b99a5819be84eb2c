import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { pdfExporter } from '@/lib/device/pdf-exporter';
import { fileContents, resetFileSystem } from '@/tests/support/mock-expo-file-system';

jest.mock('expo-file-system', () => jest.requireActual('@/tests/support/mock-expo-file-system'));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn().mockResolvedValue() }));

beforeEach(() => {
  resetFileSystem();
  printToFileAsync.mockImplementation(async ({ html }) => {
    const uri = 'file:///cache/Print/random.pdf';
    fileContents.set(uri, Buffer.from(html));
    return { uri };
  });
});

it('prints on A4 with 18 mm margins, at the text size of the HTML', async () => {
  await pdfExporter.exportPdf('<p>Kartu</p>', 'Kartu.pdf');

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: '<p>Kartu</p>',
    width: 595,
    height: 842,
    margins: { top: 51, right: 51, bottom: 51, left: 51 },
    textZoom: 100,
  });
});

it('shares the PDF under a safe form of fileName', async () => {
  await pdfExporter.exportPdf('<p>Kartu</p>', 'Kartu 21/478/PA');

  expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/Print/Kartu 21_478_PA.pdf', {
    mimeType: 'application/pdf',
  });
});

it('replaces an earlier export with the same name', async () => {
  await pdfExporter.exportPdf('first', 'Kartu.pdf');

  await pdfExporter.exportPdf('second', 'Kartu.pdf');

  expect([...fileContents.values()].map(String)).toEqual(['second']);
});
