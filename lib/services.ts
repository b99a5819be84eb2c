import type { ComponentType } from 'react';

import type { FileStore, LocalFile, StoredFile } from '@/domain/files/file-store';
import type { PushService } from '@/domain/notifications/push';
import type { FirebaseClient } from '@/lib/firebase/firebase-client';

export interface CrashReporter {
  setUserId(userId: string | null): void;
  reportError(error: unknown): void;
}

export interface Connectivity {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  addListener(listener: (isOnline: boolean) => void): () => void;
}

export interface DocumentPicker {
  /** Returns null if the user cancels. */
  pickDocument(): Promise<LocalFile | null>;
}

/** Keeps a copy of each downloaded file on the phone, by `storageKey`. */
export interface FileViewer {
  isDownloaded(file: StoredFile): Promise<boolean>;
  downloadFile(file: StoredFile, url: string): Promise<void>;
  /** Opens a downloaded file. Returns `no_viewer` if no installed app handles its type. */
  openFile(file: StoredFile): Promise<'opened' | 'no_viewer'>;
  shareFile(file: StoredFile): Promise<void>;
  clearDownloads(): Promise<void>;
}

export interface CalendarEntry {
  title: string;
  startAt: number;
  endAt: number;
  /** A room or a video link. */
  location: string;
  notes: string;
}

export interface DeviceCalendar {
  /** Shows the system's event form. `closed` means cancelled or, on Android, not reported. */
  addEvent(event: CalendarEntry): Promise<'saved' | 'closed' | 'permission_denied'>;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  /** Epoch milliseconds. The picker changes only the part that `mode` names. */
  value: number;
  minimumDate?: number;
  maximumDate?: number;
  onConfirm(value: number): void;
  onDismiss(): void;
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
}

export interface ConfirmationDialog {
  requestConfirmation(confirmation: Confirmation): Promise<boolean>;
}

export interface PdfExporter {
  /** Prints `html` to an A4 PDF named `fileName` and offers it in the share sheet. */
  exportPdf(html: string, fileName: string): Promise<void>;
}

export interface DeviceAppearance {
  /** Sets the colour scheme of native dialogs and pickers. Null follows the system. */
  setColorScheme(colorScheme: 'light' | 'dark' | null): void;
}

export interface DeviceServices {
  appearance: DeviceAppearance;
  connectivity: Connectivity;
  documentPicker: DocumentPicker;
  fileViewer: FileViewer;
  calendar: DeviceCalendar;
  confirmationDialog: ConfirmationDialog;
  pdfExporter: PdfExporter;
  /** A dialog that is open while it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

/** Everything outside the app's own code. An entry point builds it and passes it to the root. */
export interface Services extends DeviceServices {
  firebase: FirebaseClient;
  fileStore: FileStore;
  pushService: PushService;
  crashReporter: CrashReporter;
  /** Rendered below the sign-in form. */
  SignInFooter?: ComponentType;
}
