import type { ComponentType } from 'react';

import type { AudioOutput } from './audioOutput/types';
import type { Backend } from './backend';
import type { DateTimePickerProps } from './dateTimePicker/types';
import type { FilePicker } from './filePicker/types';
import type { FileStore } from './files/types';
import type { Microphone } from './microphone/types';
import type { NetworkMonitor } from './network/types';
import type { LocalNotifications, PushGateway } from './notifications/types';
import type { PdfExporter } from './pdf/types';
import type { ScreenLock } from './screenLock/types';
import type { Sharing } from './sharing/types';
import type { AuthStorage, Cipher, Keychain, KeyValueStore } from './storage/types';

/** Everything that an entry point supplies to the app. */
export interface AppServices {
  keyValueStore: KeyValueStore;
  keychain: Keychain;
  cipher: Cipher;
  networkMonitor: NetworkMonitor;
  fileStore: FileStore;
  sharing: Sharing;
  microphone: Microphone;
  screenLock: ScreenLock;
  localNotifications: LocalNotifications;
  audioOutput: AudioOutput;
  pushGateway: PushGateway;
  filePicker: FilePicker;
  pdfExporter: PdfExporter;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  connectBackend: (authStorage: AuthStorage) => Backend;
  openSystemSettings: () => Promise<void>;
  /** Applies the app's theme to system views: the keyboard, pickers and the share sheet. */
  setNativeTheme: (theme: 'system' | 'light' | 'dark') => void;
  reportError: (error: unknown) => void;
}
