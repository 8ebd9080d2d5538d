import { create } from 'zustand';

interface CameraOptions {
  /** The opacity of the last photo over the camera. */
  overlayPercentage: number;
  isFlashOn: boolean;
}

/** The options carry over from one photo round to the next. */
export const useCameraOptionsStore = create<CameraOptions>(() => ({
  overlayPercentage: 40,
  isFlashOn: false,
}));
