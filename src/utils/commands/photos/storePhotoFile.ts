import { buf as calculateCrc32 } from 'crc-32';
import { PHOTO_JPEG_OPTIONS } from '../../../constants/photos';
import { AppError } from '../../domain/errors';
import type { Photo } from '../../domain/photos/photo';
import { withReadHandle } from '../../services/fileHandles';
import { FILE_CHUNK_BYTE_SIZE, type FileStore, type ReadHandle } from '../../services/FileStore';
import type { JpegOptions } from '../../services/ImageProcessor';
import type { CommandContext } from '../CommandContext';

export type PhotoChecksums = Pick<Photo, 'byteSize' | 'crc32' | 'md5'>;

async function hasJpegEndMarker(handle: ReadHandle): Promise<boolean> {
  const [firstByte, secondByte] = await handle.readBytes(Math.max(0, handle.byteSize - 2), 2);
  return firstByte === 0xff && secondByte === 0xd9;
}

function calculateChecksums(fileStore: FileStore, uri: string): Promise<PhotoChecksums> {
  return withReadHandle(fileStore, uri, async (handle) => {
    let crc32 = 0;
    for (let byteOffset = 0; byteOffset < handle.byteSize; byteOffset += FILE_CHUNK_BYTE_SIZE) {
      crc32 = calculateCrc32(await handle.readBytes(byteOffset, FILE_CHUNK_BYTE_SIZE), crc32);
    }
    return {
      byteSize: handle.byteSize,
      crc32: crc32 >>> 0,
      md5: await fileStore.calculateMd5(uri),
    };
  });
}

/** Encodes `sourceUri` into `targetUri`, and leaves no intermediate file. */
export async function encodeJpegFile(
  { fileStore, imageProcessor }: CommandContext,
  sourceUri: string,
  targetUri: string,
  options: JpegOptions,
): Promise<void> {
  const imageUri = await fileStore.resolveImageUri(sourceUri);
  if (imageUri === null) {
    throw new Error(`sourceUri "${sourceUri}" does not exist`);
  }
  const encodedUri = await imageProcessor.encodeJpeg(imageUri, options);
  try {
    // On a full disk, Android's encoder truncates the file and still reports success.
    if (!(await withReadHandle(fileStore, encodedUri, hasJpegEndMarker))) {
      throw new AppError('storageFull', `The encoding of "${sourceUri}" has no JPEG end marker`);
    }
    await fileStore.moveFile(encodedUri, targetUri);
  } finally {
    await fileStore.deleteFile(encodedUri);
  }
}

/** Writes the stored form of a picked photo. The journal must already list `fileName`. */
export async function storePhotoFile(
  context: CommandContext,
  sourceUri: string,
  fileName: string,
): Promise<PhotoChecksums> {
  const targetUri = context.fileStore.getFileUri('photos', fileName);
  await encodeJpegFile(context, sourceUri, targetUri, PHOTO_JPEG_OPTIONS);
  return calculateChecksums(context.fileStore, targetUri);
}
