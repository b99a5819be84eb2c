import { PDFDocument } from 'pdf-lib';

export async function createSamplePdf(heading: string, body: string): Promise<Uint8Array> {
  const document = await PDFDocument.create();
  const page = document.addPage();

  page.drawText(heading, { x: 72, y: 740, size: 20 });
  page.drawText(body, { x: 72, y: 700, size: 12, lineHeight: 18, maxWidth: 450 });

  return document.save();
}
