import type { Billing } from './Billing';
import type { CameraAccess } from './CameraAccess';
import type { Clock } from './Clock';
import type { DatabaseFiles } from './DatabaseFiles';
import type { DocumentPicker } from './DocumentPicker';
import type { ErrorLogFile } from './ErrorLogFile';
import type { FileStore } from './FileStore';
import type { ImageProcessor } from './ImageProcessor';
import type { PhotoPicker } from './PhotoPicker';
import type { Printer } from './Printer';
import type { Reminders } from './Reminders';
import type { Sharing } from './Sharing';
import type { SqlConnection } from './SqlConnection';
import type { SystemUi } from './SystemUi';
import type { ViewCapture } from './ViewCapture';

/** The platform functions that an entry point passes to the app. */
export interface Services {
  /** Opens or creates `fileName`, which defaults to `DATABASE_FILE_NAME`. */
  openSqlConnection: (fileName?: string) => Promise<SqlConnection>;
  /** Returns a random UUID. */
  generateId: () => string;
  billing: Billing;
  cameraAccess: CameraAccess;
  clock: Clock;
  databaseFiles: DatabaseFiles;
  documentPicker: DocumentPicker;
  errorLogFile: ErrorLogFile;
  fileStore: FileStore;
  imageProcessor: ImageProcessor;
  photoPicker: PhotoPicker;
  printer: Printer;
  reminders: Reminders;
  sharing: Sharing;
  systemUi: SystemUi;
  viewCapture: ViewCapture;
}
