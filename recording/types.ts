import type { i18n } from 'i18next';

import type { RecordingService } from '~/api/service/recordings';
import type { EncryptedStorage } from '~/database/EncryptedStorage';
import type { FileStore } from '~/platform/files/types';
import type { MediaStore } from '~/platform/media/types';
import type { Microphone } from '~/platform/microphone/types';
import type { LocalNotifications } from '~/platform/notifications/types';

import type { LocalRecordingRepository } from './LocalRecordingRepository';

export interface RecordingDependencies {
  userId: string;
  storage: EncryptedStorage;
  fileStore: FileStore;
  microphone: Microphone;
  mediaStore: MediaStore;
  recordingService: RecordingService;
  localNotifications: Pick<LocalNotifications, 'scheduleNotification' | 'cancelNotification'>;
  i18n: Pick<i18n, 't' | 'language'>;
  getTimeZone: () => string;
  generateId: () => string;
  isOnline: () => boolean;
  reportError: (error: unknown) => void;
}

export interface RecordingContext extends RecordingDependencies {
  repository: LocalRecordingRepository;
}
