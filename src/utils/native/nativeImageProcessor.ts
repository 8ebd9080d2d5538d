import { Image, type ImageRef } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { ImageDecodingError, type ImageProcessor } from '../services/ImageProcessor';
import { getNativeErrorCode } from './getNativeErrorCode';
import { runFileWrite } from './runFileWrite';

/** The codes of expo-image's load failure on Android and on iOS. */
const LOAD_ERROR_CODES = ['ERR_IMAGE_LOAD_FAILED', 'ERR_IMAGE_LOADING_FAILED'];

/** Android reports exhausted memory under the same code, and names it only in the message. */
function isDecodingError(error: unknown): boolean {
  return (
    LOAD_ERROR_CODES.includes(getNativeErrorCode(error)) &&
    !String(error).includes('OutOfMemoryError')
  );
}

async function decodeImage(sourceUri: string, maxEdgeLength: number): Promise<ImageRef> {
  try {
    return await Image.loadAsync(sourceUri, { maxWidth: maxEdgeLength, maxHeight: maxEdgeLength });
  } catch (error) {
    throw isDecodingError(error) ? new ImageDecodingError(sourceUri, error) : error;
  }
}

export const nativeImageProcessor: ImageProcessor = {
  async encodeJpeg(sourceUri, { maxEdgeLength, quality }) {
    // Given a URI, the manipulator would decode at full size: 200 MB for 50 megapixels.
    const source = await decodeImage(sourceUri, maxEdgeLength);
    const nativeBitmaps: { release: () => void }[] = [source];
    try {
      const context = ImageManipulator.manipulate(source);
      nativeBitmaps.push(context);
      let image = await context.renderAsync();
      nativeBitmaps.push(image);
      // A decoder may treat the bounds as a hint.
      if (Math.max(image.width, image.height) > maxEdgeLength) {
        const longEdge = image.width >= image.height ? 'width' : 'height';
        image = await context.resize({ [longEdge]: maxEdgeLength }).renderAsync();
        nativeBitmaps.push(image);
      }
      const saveOptions = { format: SaveFormat.JPEG, compress: quality };
      const { uri } = await runFileWrite(() => image.saveAsync(saveOptions));
      return uri;
    } finally {
      nativeBitmaps.forEach((bitmap) => bitmap.release());
    }
  },

  async clearCache() {
    await Image.clearDiskCache();
  },
};
