import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { getLocalDirectories, moveFile } from '@/lib/device/local-directories';
import { createLocalFileName } from '@/lib/device/local-file-name';
import { showShareSheet } from '@/lib/device/share-sheet';
import type { PdfExporter } from '@/lib/services';

const A4_SIZE_PT = { width: 595, height: 842 };

/** 18 mm, the margin of the HTML's `@page` rule. */
const MARGIN_PT = 51;

export const pdfExporter: PdfExporter = {
  async exportPdf(html, fileName) {
    const { uri } = await printToFileAsync({
      html,
      ...A4_SIZE_PT,
      // iOS takes the margins from this option, Android from the `@page` rule.
      margins: { top: MARGIN_PT, right: MARGIN_PT, bottom: MARGIN_PT, left: MARGIN_PT },
      // Android's WebView would scale the text by the phone's font size setting.
      textZoom: 100,
    });

    const namedPdf = new File(
      getLocalDirectories().exportedPdfs,
      createLocalFileName(fileName, 'pdf'),
    );
    moveFile(new File(uri), namedPdf);

    await showShareSheet(namedPdf, 'application/pdf');
  },
};
