import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImageProcessor } from '../services/ImageProcessor';
import { runFileWrite } from './runFileWrite';

export const nativeImageProcessor: ImageProcessor = {
  async encodeJpeg(sourceUri, { maxEdgeLength, quality }) {
    // Given a URI, the manipulator would decode at full size: 200 MB for 50 megapixels.
    const source = await Image.loadAsync(sourceUri, {
      maxWidth: maxEdgeLength,
      maxHeight: maxEdgeLength,
    });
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
