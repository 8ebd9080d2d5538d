import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { Platform } from 'react-native';

const ROOT_DIRECTORY = path.join(tmpdir(), `areole-device-${randomUUID()}`);
const DOCUMENT_URI_PREFIX = 'content://fake.documents/tree/root/document/';

export const DEVICE_DIRECTORIES = {
  document: path.join(ROOT_DIRECTORY, 'document'),
  cache: path.join(ROOT_DIRECTORY, 'cache'),
  /** The user's own files. Android reaches them through a document provider with opaque ids. */
  external: path.join(ROOT_DIRECTORY, 'external'),
};

type DirectoryName = keyof typeof DEVICE_DIRECTORIES;

function createDeviceState() {
  return {
    /** Each write reduces it. A larger write stores the bytes that fit, then throws. */
    availableByteCount: 64 * 1024 ** 3,
    /** Runs when `copy` has written `targetPath`. It can damage the copy, and throw. */
    onCopy: null as ((targetPath: string) => void) | null,
    /** The user's choice in the document or directory picker; `null` cancels the picker. */
    pickedPath: null as string | null,
    /** The result of the print dialog, which only iOS reports. */
    printOutcome: 'printed' as 'printed' | 'cancelled' | 'failed',
    printedContents: [] as string[],
    sharedFiles: [] as { fileName: string; mimeType?: string; content: string }[],
    /** The index is the document id. */
    documentPaths: [] as string[],
  };
}

/** The state behind the fake native modules. */
export const fakeDevice = createDeviceState();

/** Gives each test of the calling file empty device directories and the default state. */
export function setUpFakeDevice(): void {
  beforeEach(() => {
    Object.assign(fakeDevice, createDeviceState());
    for (const directory of Object.values(DEVICE_DIRECTORIES)) {
      fs.mkdirSync(directory, { recursive: true });
    }
  });
  afterEach(() => fs.rmSync(ROOT_DIRECTORY, { recursive: true, force: true }));
}

/** Returns the path of the new file. */
export function writeDeviceFile(
  directoryName: DirectoryName,
  fileName: string,
  text: string,
): string {
  const filePath = path.join(DEVICE_DIRECTORIES[directoryName], fileName);
  fs.writeFileSync(filePath, text);
  return filePath;
}

/** Returns the text of every file below the directory, by relative path. */
export function readDeviceFiles(directoryName: DirectoryName): Record<string, string> {
  const directory = DEVICE_DIRECTORIES[directoryName];
  const texts = {};
  for (const relativePath of fs.readdirSync(directory, { recursive: true })) {
    const filePath = path.join(directory, relativePath);
    if (fs.statSync(filePath).isFile()) texts[relativePath] = fs.readFileSync(filePath, 'utf8');
  }
  return texts;
}

export function toDeviceUri(filePath: string): string {
  if (Platform.OS === 'ios' || !filePath.startsWith(DEVICE_DIRECTORIES.external)) {
    return pathToFileURL(filePath).href;
  }
  const { documentPaths } = fakeDevice;
  if (!documentPaths.includes(filePath)) documentPaths.push(filePath);
  return DOCUMENT_URI_PREFIX + documentPaths.indexOf(filePath);
}

export function isDocumentUri(uri: string): boolean {
  return uri.startsWith(DOCUMENT_URI_PREFIX);
}

/** Throws for a path without a scheme, as Android does. */
export function toDevicePath(uri: string): string {
  return isDocumentUri(uri)
    ? fakeDevice.documentPaths[parseInt(uri.slice(DOCUMENT_URI_PREFIX.length), 10)]
    : path.resolve(fileURLToPath(uri));
}

export function createNativeError(code: string, message: string): Error {
  return Object.assign(new Error(message), { code });
}

/** Passes `write` as many of `bytes` as fit on the disk. */
export function writeWithinFreeSpace(bytes: Uint8Array, write: (bytes: Uint8Array) => void): void {
  const fittingBytes = bytes.subarray(0, fakeDevice.availableByteCount);
  write(fittingBytes);
  fakeDevice.availableByteCount -= fittingBytes.length;
  if (fittingBytes.length < bytes.length) {
    // Neither platform has a code for a full disk, and iOS translates the message.
    const message = Platform.OS === 'ios' ? 'Nicht genügend Speicherplatz' : 'write failed: ENOSPC';
    throw createNativeError('ERR_UNEXPECTED', message);
  }
}
