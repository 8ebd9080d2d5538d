import fs from 'node:fs';
import path from 'node:path';

import {
  DEVICE_DIRECTORIES,
  fakeDevice,
  setUpFakeDevice,
} from '../../../../test/fakes/nativeModules/fakeDevice';
import { NodeFileStore } from '../../../../test/fakes/NodeFileStore';
import { withReadHandle, withWriteHandle } from '../../services/fileHandles';
import type { FileStore } from '../../services/FileStore';
import { nativeFileStore } from './nativeFileStore';

setUpFakeDevice();

function writeText(fileStore: FileStore, uri: string, text: string) {
  return withWriteHandle(fileStore, uri, (handle) => handle.writeBytes(Buffer.from(text)));
}

function readText(fileStore: FileStore, uri: string, byteOffset = 0, byteCount = 1024) {
  return withReadHandle(fileStore, uri, async (handle) =>
    Buffer.from(await handle.readBytes(byteOffset, byteCount)).toString(),
  );
}

describe.each([
  {
    storeName: 'nativeFileStore',
    createFileStore: () => nativeFileStore,
    fillDisk: () => (fakeDevice.availableByteCount = 0),
  },
  {
    storeName: 'NodeFileStore',
    createFileStore: () => new NodeFileStore(DEVICE_DIRECTORIES.document),
    fillDisk: (fileStore) => (fileStore.failingWriteIndex = fileStore.writeCount),
  },
])('FileStore contract of $storeName', ({ createFileStore, fillDisk }) => {
  let fileStore: FileStore;
  let uri: string;
  let targetUri: string;

  beforeEach(() => {
    fileStore = createFileStore();
    uri = fileStore.getFileUri('temporary', 'source.jpg');
    targetUri = fileStore.getFileUri('photos', 'target.jpg');
  });

  it('appends each written chunk', async () => {
    await withWriteHandle(fileStore, uri, async (handle) => {
      await handle.writeBytes(Buffer.from('abc'));
      await handle.writeBytes(Buffer.from('-def-').subarray(1, 4));
    });

    expect(await readText(fileStore, uri)).toBe('abcdef');
  });

  it('truncates an existing file that is opened for writing', async () => {
    await writeText(fileStore, uri, 'abcdef');

    await writeText(fileStore, uri, 'x');

    expect(await readText(fileStore, uri)).toBe('x');
  });

  it.each([
    { byteOffset: 1, byteCount: 3, expectedText: 'bcd' },
    { byteOffset: 4, byteCount: 10, expectedText: 'ef' },
    { byteOffset: 6, byteCount: 1, expectedText: '' },
    { byteOffset: 9, byteCount: 1, expectedText: '' },
  ])(
    'reads "$expectedText" for $byteCount bytes at offset $byteOffset',
    async ({ byteOffset, byteCount, expectedText }) => {
      await writeText(fileStore, uri, 'abcdef');

      expect(await readText(fileStore, uri, byteOffset, byteCount)).toBe(expectedText);
    },
  );

  it('serves concurrent reads of one handle from their own offsets', async () => {
    await writeText(fileStore, uri, 'abcdef');

    const chunks = await withReadHandle(fileStore, uri, (handle) =>
      Promise.all([handle.readBytes(4, 2), handle.readBytes(0, 2)]),
    );

    expect(Buffer.concat(chunks).toString()).toBe('efab');
  });

  it('reports the byte size of a file', async () => {
    await writeText(fileStore, uri, 'abc');

    expect(await fileStore.getByteSize(uri)).toBe(3);
    expect(await withReadHandle(fileStore, uri, async (handle) => handle.byteSize)).toBe(3);
  });

  it('calculates the MD5 in lowercase hexadecimal', async () => {
    await writeText(fileStore, uri, 'abc');

    expect(await fileStore.calculateMd5(uri)).toBe('900150983cd24fb0d6963f7d28e17f72');
  });

  it('resolves the image URI of a file', async () => {
    await writeText(fileStore, uri, 'abc');

    expect(await fileStore.resolveImageUri(uri)).toBe(uri);
  });

  it.each(['getByteSize', 'resolveImageUri'])(
    '%s returns null for a missing file',
    async (name) => {
      expect(await fileStore[name](uri)).toBeNull();
    },
  );

  it.each(['calculateMd5', 'openForReading'])('%s rejects for a missing file', async (name) => {
    await expect(fileStore[name](uri)).rejects.toMatchObject({
      message: expect.stringContaining('source.jpg'),
    });
  });

  it('lists no names for a directory that was never written', async () => {
    expect(await fileStore.listFileNames('thumbnails')).toEqual([]);
  });

  it.each(['a.jpg', 'two words.zip', '多肉 #1?.csv', '100%.pdf'])(
    'lists the file name "%s" as it was written',
    async (fileName) => {
      await writeText(fileStore, fileStore.getFileUri('temporary', fileName), 'abc');

      expect(await fileStore.listFileNames('temporary')).toEqual([fileName]);
    },
  );

  it('moves a file to another directory', async () => {
    await writeText(fileStore, uri, 'abc');

    await fileStore.moveFile(uri, targetUri);

    expect(await readText(fileStore, targetUri)).toBe('abc');
    expect(await fileStore.listFileNames('temporary')).toEqual([]);
  });

  it('rejects a move to an existing file, and keeps both files', async () => {
    await writeText(fileStore, uri, 'source');
    await writeText(fileStore, targetUri, 'target');

    await expect(fileStore.moveFile(uri, targetUri)).rejects.toThrow('target.jpg');

    expect(await readText(fileStore, uri)).toBe('source');
    expect(await readText(fileStore, targetUri)).toBe('target');
  });

  it('deletes a file', async () => {
    await writeText(fileStore, uri, 'abc');

    await fileStore.deleteFile(uri);

    expect(await fileStore.listFileNames('temporary')).toEqual([]);
  });

  it('resolves when the file to delete is missing', async () => {
    await expect(fileStore.deleteFile(uri)).resolves.toBeUndefined();
  });

  it('rejects a write to a full disk with storageFull', async () => {
    fillDisk(fileStore);

    await expect(writeText(fileStore, uri, 'abc')).rejects.toMatchObject({ code: 'storageFull' });
  });
});

describe('nativeFileStore after the system purges the cache', () => {
  const photoUri = nativeFileStore.getFileUri('photos', 'a.jpg');
  const thumbnailUri = nativeFileStore.getFileUri('thumbnails', 'a.jpg');

  beforeEach(async () => {
    await writeText(nativeFileStore, photoUri, 'photo');
    await writeText(nativeFileStore, thumbnailUri, 'thumbnail');
    for (const name of fs.readdirSync(DEVICE_DIRECTORIES.cache)) {
      fs.rmSync(path.join(DEVICE_DIRECTORIES.cache, name), { recursive: true });
    }
  });

  it('has the photo but not its thumbnail', async () => {
    expect(await readText(nativeFileStore, photoUri)).toBe('photo');
    expect(await nativeFileStore.getByteSize(thumbnailUri)).toBeNull();
  });

  it('writes a new thumbnail', async () => {
    await writeText(nativeFileStore, thumbnailUri, 'rebuilt');

    expect(await readText(nativeFileStore, thumbnailUri)).toBe('rebuilt');
  });
});
