import { ImageDecodingError, type ImageProcessor } from '../../src/utils/services/ImageProcessor';

/** Uses the browser's decoder, because the manipulator's web build resamples in JavaScript. */
export const browserImageProcessor: ImageProcessor = {
  async encodeJpeg(sourceUri, { maxEdgeLength, quality }) {
    const blob = await (await fetch(sourceUri)).blob();
    const bitmap = await createImageBitmap(blob).catch((error: unknown) => {
      throw new ImageDecodingError(sourceUri, error);
    });
    const scale = Math.min(1, maxEdgeLength / Math.max(bitmap.width, bitmap.height));
    const canvas = document.createElement('canvas');
    canvas.width = Math.ceil(bitmap.width * scale);
    canvas.height = Math.ceil(bitmap.height * scale);
    const context = canvas.getContext('2d', {
      willReadFrequently: true,
    }) as CanvasRenderingContext2D;
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    bitmap.close();
    return canvas.toDataURL('image/jpeg', quality);
  },
  clearCache: async () => undefined,
};
