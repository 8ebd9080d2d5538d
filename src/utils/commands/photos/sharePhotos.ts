import type { View } from 'react-native';
import { PHOTO_JPEG_OPTIONS } from '../../../constants/photos';
import {
  SHARE_IMAGE_SIZES,
  SHARE_JPEG_QUALITY,
  type ShareFormat,
} from '../../../constants/shareImage';
import { reportError } from '../../common/reportError';
import type { Photo } from '../../domain/photos/photo';
import { createShareFileName } from '../../domain/photos/shareFileName';
import { withWriteHandle } from '../../services/fileHandles';
import { FILE_CHUNK_BYTE_SIZE } from '../../services/FileStore';
import type { CommandContext } from '../CommandContext';
import { encodeJpegFile } from './storePhotoFile';

export interface ShareImageInput {
  /** Shows `photos`, which must have loaded. */
  view: View;
  format: ShareFormat;
  plantName: string;
  photos: Photo[];
}

export interface SharePlainPhotoInput {
  plantName: string;
  photo: Photo;
}

/**
 * The receiving app can still read the file after the sheet has closed, so a file that reached the
 * sheet stays until the next launch empties the temporary directory.
 */
async function shareTemporaryFile(
  { fileStore, sharing }: CommandContext,
  fileName: string,
  writeFile: (uri: string) => Promise<void>,
): Promise<void> {
  const uri = fileStore.getFileUri('temporary', fileName);
  await fileStore.deleteFile(uri);
  try {
    await writeFile(uri);
    await sharing.shareFile(uri);
  } catch (error) {
    await fileStore.deleteFile(uri).catch(reportError);
    throw error;
  }
}

export async function shareImage(
  context: CommandContext,
  { view, format, plantName, photos }: ShareImageInput,
): Promise<void> {
  const bytes = await context.viewCapture.captureJpeg(view, {
    ...SHARE_IMAGE_SIZES[format],
    quality: SHARE_JPEG_QUALITY,
  });
  const dates = photos.map(({ takenAt }) => takenAt);
  await shareTemporaryFile(context, createShareFileName(plantName, [...dates, format]), (uri) =>
    withWriteHandle(context.fileStore, uri, async (handle) => {
      for (let byteOffset = 0; byteOffset < bytes.length; byteOffset += FILE_CHUNK_BYTE_SIZE) {
        await handle.writeBytes(bytes.subarray(byteOffset, byteOffset + FILE_CHUNK_BYTE_SIZE));
      }
    }),
  );
}

/** Encodes the photo again, because one from an imported archive can still hold metadata. */
export function sharePlainPhoto(
  context: CommandContext,
  { plantName, photo }: SharePlainPhotoInput,
): Promise<void> {
  const photoUri = context.fileStore.getFileUri('photos', photo.fileName);
  const fileName = createShareFileName(plantName, [photo.takenAt]);
  return shareTemporaryFile(context, fileName, async (uri) => {
    await encodeJpegFile(context, photoUri, uri, {
      ...PHOTO_JPEG_OPTIONS,
      quality: SHARE_JPEG_QUALITY,
    });
    await context.imageProcessor.clearCache();
  });
}
