import { reportError } from '../../common/reportError';
import type { Photo } from '../../domain/photos/photo';
import type { ArchivedPhoto } from '../../importExport/archive/planning/planPhotos';
import { DamagedEntryError, readEntryChunks } from '../../importExport/zip/zipEntry';
import { withWriteHandle } from '../../services/fileHandles';
import type { FileStore, ReadHandle } from '../../services/FileStore';
import { ImageDecodingError } from '../../services/ImageProcessor';
import type { CommandContext } from '../CommandContext';
import { storePhotoFile } from '../photos/storePhotoFile';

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

/** Replaces the extracted file with a JPEG in the stored form. */
async function reencodePhoto(
  context: CommandContext,
  { fileName, entry }: ArchivedPhoto,
): ReturnType<typeof storePhotoFile> {
  const { fileStore, imageProcessor } = context;
  const sourceUri = fileStore.getFileUri('temporary', fileName);
  await fileStore.moveFile(fileStore.getFileUri('photos', fileName), sourceUri);
  try {
    return await storePhotoFile(context, sourceUri, fileName);
  } catch (error) {
    throw error instanceof ImageDecodingError ? new DamagedEntryError(entry, error) : error;
  } finally {
    await fileStore.deleteFile(sourceUri).catch(reportError);
    await imageProcessor.clearCache().catch(reportError);
  }
}

/**
 * Writes and verifies the photo's file. A JPEG with an `md5` comes from this app and is stored
 * unchanged. Any other image can be HEIC, huge, or tagged with a position, so it is re-encoded.
 * Rejects with `DamagedEntryError` when a checksum fails or the image cannot be decoded.
 */
export async function stageArchivedPhoto(
  context: CommandContext,
  archiveHandle: ReadHandle,
  photo: ArchivedPhoto,
): Promise<Photo> {
  const { fileStore } = context;
  const { entry, ...fields } = photo;
  const { md5, crc32 } = fields;
  const uri = fileStore.getFileUri('photos', photo.fileName);

  // MD5 is native and CRC-32 is interpreted, so MD5 suffices when both declared CRC-32s agree.
  const shouldVerifyCrc32 = md5 === '' || crc32 !== entry.crc32;
  const chunks = readEntryChunks(archiveHandle, entry, { shouldVerifyCrc32 });
  const isJpeg = await writeChunks(fileStore, uri, chunks);
  const actualMd5 = md5 && (await fileStore.calculateMd5(uri));
  if (actualMd5 !== md5) {
    throw new DamagedEntryError(entry, `MD5 mismatch: expected ${md5}, actual ${actualMd5}`);
  }
  return md5 !== '' && isJpeg
    ? { ...fields, byteSize: entry.byteSize, crc32: entry.crc32 }
    : { ...fields, ...(await reencodePhoto(context, photo)) };
}
