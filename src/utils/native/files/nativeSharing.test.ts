import fs from 'node:fs';
import path from 'node:path';

import {
  DEVICE_DIRECTORIES,
  fakeDevice,
  readDeviceFiles,
  setUpFakeDevice,
  toDeviceUri,
  writeDeviceFile,
} from '../../../../test/fakes/nativeModules/fakeDevice';
import { nativeSharing } from './nativeSharing';

setUpFakeDevice();

let archiveUri: string;

beforeEach(() => {
  archiveUri = toDeviceUri(writeDeviceFile('cache', 'backup.zip', 'new backup'));
  fakeDevice.pickedPath = DEVICE_DIRECTORIES.external;
});

function interruptCopy(targetPath: string) {
  fs.truncateSync(targetPath, 3);
  throw new Error(`Injected failure to write "${path.basename(targetPath)}"`);
}

describe('shareFile', () => {
  it.each([
    ['backup.zip', 'application/zip'],
    ['errors.txt', 'text/plain'],
  ])('shares %s as %s', async (fileName, mimeType) => {
    await nativeSharing.shareFile(toDeviceUri(writeDeviceFile('cache', fileName, 'abc')));

    expect(fakeDevice.sharedFiles).toEqual([{ fileName, mimeType, content: 'abc' }]);
  });
});

describe('saveToDirectory', () => {
  it('copies the file to the picked directory', async () => {
    expect(await nativeSharing.saveToDirectory(archiveUri)).toBe(true);

    expect(readDeviceFiles('external')).toEqual({ 'backup.zip': 'new backup' });
  });

  it('resolves to false when the picker is cancelled', async () => {
    fakeDevice.pickedPath = null;

    expect(await nativeSharing.saveToDirectory(archiveUri)).toBe(false);
  });

  it('numbers the copy when its name is in use', async () => {
    writeDeviceFile('external', 'backup.zip', 'first');
    writeDeviceFile('external', 'backup-2.zip', 'second');

    await nativeSharing.saveToDirectory(archiveUri);

    expect(readDeviceFiles('external')).toEqual({
      'backup.zip': 'first',
      'backup-2.zip': 'second',
      'backup-3.zip': 'new backup',
    });
  });

  it('keeps the name of the source after numbering the copy', async () => {
    writeDeviceFile('external', 'backup.zip', 'first');

    await nativeSharing.saveToDirectory(archiveUri);

    expect(readDeviceFiles('cache')).toEqual({ 'backup.zip': 'new backup' });
  });

  it.each([
    ['interrupted', interruptCopy],
    ['truncated without an error', (targetPath) => fs.truncateSync(targetPath, 3)],
    ['altered at equal size', (targetPath) => fs.writeFileSync(targetPath, 'NEW BACKUP')],
  ])('rejects and deletes only the copy when it is %s', async (_description, onCopy) => {
    writeDeviceFile('external', 'backup.zip', 'first');
    fakeDevice.onCopy = onCopy;

    await expect(nativeSharing.saveToDirectory(archiveUri)).rejects.toThrow('backup-2.zip');

    expect(readDeviceFiles('external')).toEqual({ 'backup.zip': 'first' });
  });

  it('deletes a failed copy but not a photo that another app added meanwhile', async () => {
    fakeDevice.onCopy = (targetPath) => {
      writeDeviceFile('external', 'a.jpg', 'photo');
      interruptCopy(targetPath);
    };

    await expect(nativeSharing.saveToDirectory(archiveUri)).rejects.toThrow('Injected');

    expect(readDeviceFiles('external')).toEqual({ 'a.jpg': 'photo' });
  });

  it('keeps a ZIP that another app added during a failed copy', async () => {
    fakeDevice.onCopy = (targetPath) => {
      writeDeviceFile('external', 'a.zip', 'other');
      interruptCopy(targetPath);
    };

    await expect(nativeSharing.saveToDirectory(archiveUri)).rejects.toThrow('Injected');

    expect(readDeviceFiles('external')).toMatchObject({ 'a.zip': 'other' });
  });

  it('rejects with storageFull and leaves no file when the disk fills', async () => {
    fakeDevice.availableByteCount = 3;

    await expect(nativeSharing.saveToDirectory(archiveUri)).rejects.toMatchObject({
      code: 'storageFull',
    });

    expect(readDeviceFiles('external')).toEqual({});
  });
});
