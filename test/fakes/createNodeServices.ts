import { randomUUID } from 'node:crypto';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { FakeBilling } from '../../dev/FakeBilling';
import type { Services } from '../../src/utils/services/Services';
import { FakeReminders } from '../FakeReminders';
import { FakeCameraAccess } from './FakeCameraAccess';
import { FakeClock } from './FakeClock';
import { FakeDocumentPicker } from './FakeDocumentPicker';
import { FakeImageProcessor } from './FakeImageProcessor';
import { FakePhotoPicker } from './FakePhotoPicker';
import { FakePrinter } from './FakePrinter';
import { FakeSharing } from './FakeSharing';
import { FakeSystemUi } from './FakeSystemUi';
import { FakeViewCapture } from './FakeViewCapture';
import { NodeDatabaseFiles } from './NodeDatabaseFiles';
import { NodeErrorLogFile } from './NodeErrorLogFile';
import { NodeFileStore } from './NodeFileStore';
import { openSqlJsConnection } from './openSqlJsConnection';

export interface NodeServices extends Services {
  billing: FakeBilling;
  cameraAccess: FakeCameraAccess;
  clock: FakeClock;
  databaseFiles: NodeDatabaseFiles;
  documentPicker: FakeDocumentPicker;
  fileStore: NodeFileStore;
  imageProcessor: FakeImageProcessor;
  photoPicker: FakePhotoPicker;
  printer: FakePrinter;
  reminders: FakeReminders;
  sharing: FakeSharing;
  systemUi: FakeSystemUi;
  /** Holds the output of the photo picker and the image processor. */
  cacheDirectory: string;
  deleteAllFiles: () => void;
}

/** Creates services for tests and scripts, on real SQLite and a new temporary directory. */
export function createNodeServices(): NodeServices {
  const rootDirectory = mkdtempSync(path.join(tmpdir(), 'areole-'));
  const cacheDirectory = path.join(rootDirectory, 'cache');
  mkdirSync(cacheDirectory);
  const clock = new FakeClock();
  const databaseFiles = new NodeDatabaseFiles(path.join(rootDirectory, 'SQLite'));
  const fileStore = new NodeFileStore(rootDirectory);
  return {
    openSqlConnection: (fileName) => openSqlJsConnection(databaseFiles.getFilePath(fileName)),
    generateId: randomUUID,
    billing: new FakeBilling(),
    cameraAccess: new FakeCameraAccess(),
    clock,
    databaseFiles,
    documentPicker: new FakeDocumentPicker(fileStore),
    errorLogFile: new NodeErrorLogFile(rootDirectory),
    fileStore,
    imageProcessor: new FakeImageProcessor(cacheDirectory),
    photoPicker: new FakePhotoPicker(cacheDirectory),
    printer: new FakePrinter(),
    reminders: new FakeReminders(clock),
    sharing: new FakeSharing(),
    systemUi: new FakeSystemUi(),
    viewCapture: new FakeViewCapture(),
    cacheDirectory,
    deleteAllFiles: () => rmSync(rootDirectory, { recursive: true, force: true }),
  };
}
