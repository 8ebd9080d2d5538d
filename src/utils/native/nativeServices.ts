import { randomUUID } from 'expo-crypto';
import type { Services } from '../services/Services';
import { nativeDatabaseFiles, openNativeSqlConnection } from './database/nativeDatabase';
import { nativeDocumentPicker } from './files/nativeDocumentPicker';
import { nativeErrorLogFile } from './files/nativeErrorLogFile';
import { nativeFileStore } from './files/nativeFileStore';
import { nativePrinter } from './files/nativePrinter';
import { nativeSharing } from './files/nativeSharing';
import { nativeBilling } from './nativeBilling';
import { nativeCameraAccess } from './nativeCameraAccess';
import { nativeClock } from './nativeClock';
import { nativeImageProcessor } from './nativeImageProcessor';
import { nativePhotoPicker } from './nativePhotoPicker';
import { nativeReminders } from './nativeReminders';
import { nativeSystemUi } from './nativeSystemUi';
import { nativeViewCapture } from './nativeViewCapture';

export const nativeServices: Services = {
  openSqlConnection: openNativeSqlConnection,
  generateId: randomUUID,
  billing: nativeBilling,
  cameraAccess: nativeCameraAccess,
  clock: nativeClock,
  databaseFiles: nativeDatabaseFiles,
  documentPicker: nativeDocumentPicker,
  errorLogFile: nativeErrorLogFile,
  fileStore: nativeFileStore,
  imageProcessor: nativeImageProcessor,
  photoPicker: nativePhotoPicker,
  printer: nativePrinter,
  reminders: nativeReminders,
  sharing: nativeSharing,
  systemUi: nativeSystemUi,
  viewCapture: nativeViewCapture,
};
