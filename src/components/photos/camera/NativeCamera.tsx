import { CameraView } from 'expo-camera';
import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraProps } from './Camera';

/** Above the quality of a stored photo, which is encoded from this picture. */
const JPEG_QUALITY = 0.95;

export function NativeCamera({ ref, isFlashOn, onReady, onError }: CameraProps): ReactElement {
  const viewRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      // Android's processing decodes every pixel only to rotate them, which storing does anyway.
      // iOS ignores `skipProcessing`.
      const options = { quality: JPEG_QUALITY, skipProcessing: true };
      const picture = await viewRef.current?.takePictureAsync(options);
      // iOS resolves without a URI when it cannot write the file.
      if (!picture?.uri) throw new Error('takePictureAsync returned no uri');
      return picture.uri;
    },
  }));

  return (
    <CameraView
      ref={viewRef}
      // Android then shows the whole picture. iOS crops the picture to the view's aspect ratio.
      ratio="4:3"
      flash={isFlashOn ? 'on' : 'off'}
      // Android's animation turns the whole window white.
      animateShutter={false}
      onCameraReady={onReady}
      onMountError={({ message }) => onError(new Error(message))}
      style={StyleSheet.absoluteFill}
    />
  );
}
