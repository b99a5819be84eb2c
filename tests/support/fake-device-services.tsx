import { View } from 'react-native';

function createFakeConnectivity(initialIsOnline) {
  const listeners = new Set();
  let isOnline = initialIsOnline;

  return {
    addListener(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}

/** `downloads` maps each storageKey to the bytes that the server sent. */
function createFakeFileViewer() {
  const downloads = new Map();

  return {
    downloads,
    isDownloaded: async (file) => downloads.has(file.storageKey),
    downloadFile: jest.fn(async (file, url) => {
      const response = await fetch(url);
      downloads.set(file.storageKey, Buffer.from(await response.arrayBuffer()));
    }),
    openFile: jest.fn(async () => 'opened'),
    shareFile: jest.fn(async () => {}),
    clearDownloads: async () => downloads.clear(),
  };
}

/** A test chooses a value with `pickDateTime`. */
function FakeDateTimePicker(props) {
  return <View testID="date-time-picker" {...props} />;
}

export function createFakeDeviceServices(isOnline) {
  return {
    appearance: { setColorScheme: jest.fn() },
    connectivity: createFakeConnectivity(isOnline),
    documentPicker: { pickDocument: jest.fn(async () => null) },
    fileViewer: createFakeFileViewer(),
    calendar: { addEvent: jest.fn(async () => 'saved') },
    confirmationDialog: { requestConfirmation: jest.fn(async () => true) },
    pdfExporter: { exportPdf: jest.fn(async () => {}) },
    DateTimePicker: FakeDateTimePicker,
  };
}
