import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import type { CameraProps } from '../../src/components/photos/camera/Camera';
import { JPEG_PATHS } from '../fixtures/photoFixtures';
import type { NodeServices } from './createNodeServices';

/** Returns a camera component, and the device through which a test controls it. */
export function createFakeCamera({ photoPicker }: NodeServices) {
  let pictureCount = 0;
  const cameraDevice = {
    /** Makes the camera fail when it mounts. */
    isBusy: false,
    /** Copies the next of `JPEG_PATHS` into the cache. */
    async takePicture() {
      return photoPicker.createPickedPhoto(JPEG_PATHS[pictureCount++ % JPEG_PATHS.length]).uri;
    },
  };

  function FakeCamera({ ref, onReady, onError }: CameraProps) {
    const reportStart = useEffectEvent(() =>
      cameraDevice.isBusy ? onError(new Error('cameraDevice.isBusy is set')) : onReady(),
    );
    useEffect(() => reportStart(), []);
    useImperativeHandle(ref, () => ({ takePicture: () => cameraDevice.takePicture() }));
    return null;
  }

  return { cameraDevice, FakeCamera };
}
