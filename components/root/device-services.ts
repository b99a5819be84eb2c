import { Appearance } from 'react-native';

import { NativeDateTimePicker } from '@/components/date-time/native-date-time-picker';
import { calendar } from '@/lib/device/calendar';
import { confirmationDialog } from '@/lib/device/confirmation-dialog';
import { createConnectivity } from '@/lib/device/connectivity';
import { createDocumentPicker } from '@/lib/device/document-picker';
import { fileViewer } from '@/lib/device/file-viewer';
import { pdfExporter } from '@/lib/device/pdf-exporter';
import type { DeviceServices } from '@/lib/services';

export function createDeviceServices(): DeviceServices {
  return {
    appearance: Appearance,
    connectivity: createConnectivity(),
    documentPicker: createDocumentPicker(),
    fileViewer,
    calendar,
    confirmationDialog,
    pdfExporter,
    DateTimePicker: NativeDateTimePicker,
  };
}
