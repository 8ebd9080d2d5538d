import { fromBase64 } from '@exodus/bytes/base64.js';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { ViewCapture } from '../services/ViewCapture';

export const nativeViewCapture: ViewCapture = {
  async captureJpeg(view, { width, height, quality }) {
    // The library reads the size as points on iOS, and as pixels on Android.
    const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const base64 = await captureRef(view, {
      width: width / pixelsPerUnit,
      height: height / pixelsPerUnit,
      format: 'jpg',
      quality,
      // Android ignores a failed write to the library's own file, which a full disk would truncate.
      result: 'base64',
    });
    return fromBase64(base64);
  },
};
