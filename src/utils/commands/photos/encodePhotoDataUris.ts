import { toBase64 } from '@exodus/bytes/base64.js';
import { forEachInBatches } from '../../common/forEachInBatches';
import { reportError } from '../../common/reportError';
import type { TaskControl } from '../../common/taskControl';
import { withReadHandle } from '../../services/fileHandles';
import { ImageDecodingError, type JpegOptions } from '../../services/ImageProcessor';
import type { CommandContext } from '../CommandContext';
import { encodeJpegFile } from './storePhotoFile';

/** Returns `null` when the photo's file is missing or damaged. */
async function encodePhotoDataUri(
  context: CommandContext,
  fileName: string,
  options: JpegOptions,
): Promise<string | null> {
  const { fileStore, generateId } = context;
  const thumbnailUri = fileStore.getFileUri('thumbnails', fileName);
  const photoUri = fileStore.getFileUri('photos', fileName);
  const hasThumbnail = (await fileStore.getByteSize(thumbnailUri)) !== null;
  if (!hasThumbnail && (await fileStore.getByteSize(photoUri)) === null) return null;

  const targetUri = fileStore.getFileUri('temporary', `${generateId()}.jpg`);
  try {
    await encodeJpegFile(context, hasThumbnail ? thumbnailUri : photoUri, targetUri, options);
    const bytes = await withReadHandle(fileStore, targetUri, (handle) =>
      handle.readBytes(0, handle.byteSize),
    );
    return `data:image/jpeg;base64,${toBase64(bytes)}`;
  } catch (error) {
    if (!(error instanceof ImageDecodingError)) throw error;
    reportError(error);
    return null;
  } finally {
    await fileStore.deleteFile(targetUri);
  }
}

/**
 * Returns reduced copies of photos by file name, for printed HTML, which cannot load local files
 * on iOS. Omits a photo whose file is missing or damaged.
 */
export async function encodePhotoDataUris(
  context: CommandContext,
  optionsByFileName: Map<string, JpegOptions>,
  control: TaskControl,
): Promise<Map<string, string>> {
  const photoUris = new Map<string, string>();
  try {
    await forEachInBatches([...optionsByFileName], control, async ([fileName, options]) => {
      const dataUri = await encodePhotoDataUri(context, fileName, options);
      if (dataUri !== null) photoUris.set(fileName, dataUri);
    });
  } finally {
    await context.imageProcessor.clearCache();
  }
  return photoUris;
}
