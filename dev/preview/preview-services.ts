import '@/dev/preview/preview.css';

import { PreviewDateTimePicker } from '@/dev/preview/preview-date-time-picker';
import { previewDocumentPicker, previewFileViewer } from '@/dev/preview/preview-files';
import type { Connectivity, DeviceServices, PdfExporter } from '@/lib/services';

const connectivity: Connectivity = {
  addListener(listener) {
    const controller = new AbortController();
    const options = { signal: controller.signal };

    for (const eventName of ['online', 'offline', 'pageshow']) {
      window.addEventListener(eventName, () => listener(navigator.onLine), options);
    }

    // Closes Firestore's channel. The emulator would keep running the listeners of a closed page.
    window.addEventListener('pagehide', () => listener(false), options);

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
