import CRC32 from 'crc-32';

import { MAX_PHOTO_MEBIBYTES, PHOTO_DIRECTORY_PREFIX } from '../../../../constants/archive';
import { forEachInBatches } from '../../../common/forEachInBatches';
import { reportError } from '../../../common/reportError';
import { getPhotoFileName, type Photo } from '../../../domain/photos/photo';
import { withReadHandle } from '../../../services/fileHandles';
import { FILE_CHUNK_BYTE_SIZE, type FileStore } from '../../../services/FileStore';
import type { ZipWriter } from '../../zip/zipWriter';
import { assertEntrySize } from '../format/archiveLimits';

interface PhotoFile {
  chunks: Uint8Array[];
  md5: string;
}

async function readPhotoFile(fileStore: FileStore, fileName: string): Promise<PhotoFile> {
  const uri = fileStore.getFileUri('photos', fileName);
  const chunks: Uint8Array[] = [];
  await withReadHandle(fileStore, uri, async (handle) => {
    assertEntrySize(fileName, handle.byteSize, MAX_PHOTO_MEBIBYTES);
    for (let byteOffset = 0; byteOffset < handle.byteSize; byteOffset += FILE_CHUNK_BYTE_SIZE) {
      chunks.push(await handle.readBytes(byteOffset, FILE_CHUNK_BYTE_SIZE));
    }
  });
  return { chunks, md5: await fileStore.calculateMd5(uri) };
}

async function calculateChecksums({
  chunks,
  md5,
}: PhotoFile): Promise<Pick<Photo, 'byteSize' | 'crc32' | 'md5'>> {
  let byteSize = 0;
  let crc32 = 0;
  await forEachInBatches(chunks, {}, (chunk) => {
    byteSize += chunk.length;
    crc32 = CRC32.buf(chunk, crc32) >>> 0;
  });
  return { byteSize, crc32, md5 };
}

/**
 * Returns `photo` with the checksums of the bytes that were written. Returns `null`, and writes
 * nothing, when the file is missing, empty or unreadable.
 */
export async function writePhoto(
  zipWriter: ZipWriter,
  fileStore: FileStore,
  photo: Photo,
): Promise<Photo | null> {
  // An entry cannot be withdrawn once it is opened, so the whole file is read first.
  const file = await readPhotoFile(fileStore, photo.fileName).catch(reportError);
  if (!file || file.chunks.length === 0) return null;

  // MD5 is native and CRC-32 is interpreted, so the stored CRC-32 is reused when the MD5 matches.
  const writtenPhoto =
    file.md5 === photo.md5 ? photo : { ...photo, ...(await calculateChecksums(file)) };
  const entry = zipWriter.openEntry(
    PHOTO_DIRECTORY_PREFIX + getPhotoFileName(photo.id),
    writtenPhoto.crc32,
  );
  for (const chunk of file.chunks) await entry.writeBytes(chunk);
  await entry.close();
  return writtenPhoto;
}
