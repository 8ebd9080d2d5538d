import CRC32 from 'crc-32';

import { PHOTO_JPEG_OPTIONS } from '../../../constants/photos';
import { hasErrorCode } from '../../domain/errors';
import type { Photo } from '../../domain/photo';
import { FILE_CHUNK_BYTE_SIZE, type FileStore, type ReadHandle } from '../../services/FileStore';
import type { Services } from '../../services/Services';
import { withReadHandle, withWriteHandle } from '../fileHandles';
import type { ArchivedPhoto } from './planPhotos';
import { DamagedEntryError, readEntryChunks } from './zipEntry';

export type StagingServices = Pick<Services, 'fileStore' | 'imageProcessor'>;

type FileDigest = Pick<Photo, 'byteSize' | 'crc32' | 'md5'>;

const JPEG_START_MARKER = [0xff, 0xd8];

/** Returns true when the written file is a JPEG. */
function writeChunks(
  fileStore: FileStore,
  uri: string,
  chunks: AsyncIterable<Uint8Array>,
): Promise<boolean> {
  return withWriteHandle(fileStore, uri, async (handle) => {
    let isJpeg: boolean | undefined;
    for await (const chunk of chunks) {
      isJpeg ??= JPEG_START_MARKER.every((byte, index) => chunk[index] === byte);
      await handle.writeBytes(chunk);
    }
    return isJpeg ?? false;
  });
}

function calculateFileDigest(fileStore: FileStore, uri: string): Promise<FileDigest> {
  return withReadHandle(fileStore, uri, async (handle) => {
    const { byteSize } = handle;
    let crc32 = 0;
    for (let byteOffset = 0; byteOffset < byteSize; byteOffset += FILE_CHUNK_BYTE_SIZE) {
      crc32 = CRC32.buf(await handle.readBytes(byteOffset, FILE_CHUNK_BYTE_SIZE), crc32);
    }
    return { byteSize, crc32: crc32 >>> 0, md5: await fileStore.calculateMd5(uri) };
  });
}

/** Replaces the extracted file with a JPEG in the stored form. */
async function reencodePhoto(
  { fileStore, imageProcessor }: StagingServices,
  { fileName, entry }: ArchivedPhoto,
): Promise<FileDigest> {
  const photoUri = fileStore.getFileUri('photos', fileName);
  const sourceUri = fileStore.getFileUri('temporary', fileName);
  const temporaryUris = [sourceUri];
  try {
    await fileStore.moveFile(photoUri, sourceUri);
    const imageUri = (await fileStore.resolveImageUri(sourceUri)) ?? sourceUri;
    const encodedUri = await imageProcessor
      .encodeJpeg(imageUri, PHOTO_JPEG_OPTIONS)
      .catch((error) => {
        throw hasErrorCode(error, 'storageFull') ? error : new DamagedEntryError(entry, error);
      });
    temporaryUris.push(encodedUri);
    await fileStore.moveFile(encodedUri, photoUri);
  } finally {
    await Promise.allSettled(temporaryUris.map((uri) => fileStore.deleteFile(uri)));
    await imageProcessor.clearCache();
  }
  return calculateFileDigest(fileStore, photoUri);
}

/**
 * Writes and verifies the photo's file. A JPEG with an `md5` comes from this app and is stored
 * unchanged. Any other image can be HEIC, huge, or tagged with a position, so it is re-encoded.
 * Rejects with `DamagedEntryError` when a checksum fails or the image cannot be decoded.
 */
export async function stagePhoto(
  services: StagingServices,
  archiveHandle: ReadHandle,
  photo: ArchivedPhoto,
): Promise<Photo> {
  const { fileStore } = services;
  const { archiveId, entry, md5, crc32, ...fields } = photo;
  const uri = fileStore.getFileUri('photos', photo.fileName);

  // MD5 is native and CRC-32 is interpreted, so MD5 suffices when both declared CRC-32s agree.
  const shouldVerifyCrc32 = md5 === null || crc32 !== entry.crc32;
  const chunks = readEntryChunks(archiveHandle, entry, { shouldVerifyCrc32 });
  const isJpeg = await writeChunks(fileStore, uri, chunks);
  const actualMd5 = md5 === null ? null : await fileStore.calculateMd5(uri);
  if (actualMd5 !== md5) {
    throw new DamagedEntryError(entry, `MD5 mismatch: expected ${md5}, actual ${actualMd5}`);
  }
  return md5 !== null && isJpeg
    ? { ...fields, crc32: entry.crc32, md5 }
    : { ...fields, ...(await reencodePhoto(services, photo)) };
}
