import { fromBase64 } from '@exodus/bytes/base64.js';
import { captureRef } from 'react-native-view-shot';
import type { ViewCapture } from '../../src/utils/services/ViewCapture';

function renderFilteredImage(image: HTMLImageElement): HTMLCanvasElement {
  const canvas = document.createElement('canvas');
  canvas.width = image.width;
  canvas.height = image.height;
  const context = canvas.getContext('2d') as CanvasRenderingContext2D;
  context.filter = image.style.filter;
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas;
}

/**
 * The library's web build applies the transforms of ancestors and ignores CSS filters. It therefore
 * captures a copy outside the app, in which canvases replace the blurred images.
 */
export const browserViewCapture: ViewCapture = {
  async captureJpeg(view, options) {
    const element = view as unknown as HTMLElement;
    const copy = element.cloneNode(true) as HTMLElement;
    const copiedImages = copy.querySelectorAll('img');
    element.querySelectorAll('img').forEach((image, index) => {
      if (image.style.filter) copiedImages[index]?.replaceWith(renderFilteredImage(image));
    });
    Object.assign(copy.style, { position: 'fixed', top: '0', left: '100vw' });
    document.body.append(copy);
    try {
      return fromBase64(await captureRef(copy, { ...options, format: 'jpg', result: 'base64' }));
    } finally {
      copy.remove();
    }
  },
};
