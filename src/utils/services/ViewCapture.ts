import type { View } from 'react-native';
import type { Size } from '../common/geometry';

/** The size is in pixels. */
export interface CaptureOptions extends Size {
  /** 0 to 1. */
  quality: number;
}

export interface ViewCapture {
  /**
   * Returns `view` as a JPEG of exactly the requested size, whatever the transforms of its
   * ancestors. The image is sharp when the view's layout has as many physical pixels.
   */
  captureJpeg(view: View, options: CaptureOptions): Promise<Uint8Array>;
}
