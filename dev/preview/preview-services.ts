import '@/dev/preview/preview.css';

import { PreviewDateTimePicker } from '@/dev/preview/preview-date-time-picker';
import { previewDocumentPicker, previewFileViewer } from '@/dev/preview/preview-files';
import type { Connectivity, DeviceServices, PdfExporter } from '@/lib/services';

const connectivity: Connectivity = {
  addListener(listener) {
    const controller = new AbortController();
    window.addEventListener('online', () => listener(true), { signal: controller.signal });
    window.addEventListener('offline', () => listener(false), { signal: controller.signal });

    listener(navigator.onLine);
    return () => controller.abort();
  },
};

const pdfExporter: PdfExporter = {
  async exportPdf(html) {
    const printWindow = window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
    printWindow?.addEventListener('load', () => printWindow.print());
  },
};

/** Browser fakes for the services that need a phone. */
export const previewServices: DeviceServices = {
  appearance: {
    setColorScheme: (colorScheme) =>
      document.documentElement.style.setProperty('color-scheme', colorScheme ?? 'light dark'),
  },
  connectivity,
  documentPicker: previewDocumentPicker,
  fileViewer: previewFileViewer,
  calendar: {
    addEvent: async ({ title, startAt }) =>
      window.confirm(`Fake calendar\n\n${title}\n${new Date(startAt).toLocaleString()}`)
        ? 'saved'
        : 'closed',
  },
  confirmationDialog: {
    requestConfirmation: async ({ title, message }) => window.confirm(`${title}\n\n${message}`),
  },
  pdfExporter,
  DateTimePicker: PreviewDateTimePicker,
};
