import type { CaptureOptions, ViewCapture } from '../../src/utils/services/ViewCapture';

/** Returns the requested pixel size as text, such as "1080x1350", in place of an image. */
export class FakeViewCapture implements ViewCapture {
  async captureJpeg(_view: unknown, { width, height }: CaptureOptions): Promise<Uint8Array> {
    return Buffer.from(`${width}x${height}`);
  }
}
