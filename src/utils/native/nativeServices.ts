import { randomUUID } from 'expo-crypto';
import type { Services } from '../services/Services';
import { nativeDatabaseFiles, openNativeSqlConnection } from './database/nativeDatabase';
import { nativeBilling } from './nativeBilling';
import { nativeClock } from './nativeClock';
import { nativeDocumentPicker } from './nativeDocumentPicker';
import { nativeErrorLogFile } from './nativeErrorLogFile';
import { nativeFileStore } from './nativeFileStore';
import { nativeImageProcessor } from './nativeImageProcessor';
import { nativePhotoPicker } from './nativePhotoPicker';
import { nativePrinter } from './nativePrinter';
import { nativeReminders } from './nativeReminders';
import { nativeSharing } from './nativeSharing';
import { nativeSystemUi } from './nativeSystemUi';

export const nativeServices: Services = {
  openSqlConnection: openNativeSqlConnection,
  generateId: randomUUID,
  billing: nativeBilling,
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
};
