import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { nativeViewCapture } from './nativeViewCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

/** Follows RNViewShot.mm, which renders at the screen's scale, and ViewShot.java, which does not. */
async function encodeOutputSize(view, { width, height }) {
  const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  return btoa(`${width * scale}x${height * scale}`);
}

const PIXEL_RATIOS = Platform.OS === 'ios' ? [2, 3] : [1.5, 2.625, 3.5];

it.each(PIXEL_RATIOS)('returns the requested pixel size at pixel ratio %d', async (pixelRatio) => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio);
  captureRef.mockImplementation(encodeOutputSize);

  const bytes = await nativeViewCapture.captureJpeg({}, { width: 1080, height: 1350, quality: 1 });

  expect(String.fromCharCode(...bytes)).toBe('1080x1350');
});
